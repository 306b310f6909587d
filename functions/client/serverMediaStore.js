import { fromBase64 } from '@exodus/bytes/base64.js';
import { OFFLINE_MESSAGE, UserError } from '../domain/errors.js';
import { MEDIA_API_PATH } from '../domain/media.js';

// Long enough to transfer 1 MB at 100 kbit/s.
const TIMEOUT_MS = 90000;

const fetchJson = async (url, options, timeoutMs) => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      ...options,
      signal: controller.signal,
    });
    return { isOk: response.ok, body: await response.json() };
  } catch (cause) {
    // A reply that is not JSON came from a captive portal or an outage page.
    throw new UserError(OFFLINE_MESSAGE, 'unavailable', { cause });
  } finally {
    clearTimeout(timer);
  }
};

/**
 * The MediaStore that talks to the site's media endpoint. React Native cannot build a Blob
 * from bytes, so an upload is a typed array and a download is base64 in JSON.
 */
export const createServerMediaStore = ({
  siteUrl,
  getIdToken,
  timeoutMs = TIMEOUT_MS,
}) => {
  const buildUrl = key => `${siteUrl}${MEDIA_API_PATH}/${key}`;

  const sendRequest = async (url, { headers, ...options }) => {
    const authorization = `Bearer ${await getIdToken()}`;
    const { isOk, body } = await fetchJson(
      url,
      { ...options, headers: { ...headers, Authorization: authorization } },
      timeoutMs,
    );
    if (!isOk) {
      throw new UserError(
        body.userMessage ?? OFFLINE_MESSAGE,
        body.code ?? 'unavailable',
      );
    }
    return body;
  };

  return {
    async put({ base64 }, key) {
      await sendRequest(buildUrl(key), {
        method: 'PUT',
        headers: { 'Content-Type': 'application/octet-stream' },
        body: fromBase64(base64),
      });
      return buildUrl(key);
    },

    async get(key, { isPreview = false } = {}) {
      const { base64 } = await sendRequest(
        `${buildUrl(key)}${isPreview ? '?size=preview' : ''}`,
        { method: 'GET' },
      );
      return `data:image/jpeg;base64,${base64}`;
    },

    async remove(key) {
      await sendRequest(buildUrl(key), { method: 'DELETE' });
    },
  };
};
