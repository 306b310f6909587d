const TIMEOUT_MS = 15000;

/** Sends `body` to `path` on a gateway with a bearer token, and returns the Response. */
export const postJson = (
  { url, token, timeoutMs = TIMEOUT_MS },
  { path, idempotencyKey, body },
) =>
  fetch(`${url}${path}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': idempotencyKey,
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  });
