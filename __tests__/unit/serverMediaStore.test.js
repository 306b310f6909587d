import express from 'express';
import { startHttpServer } from '../../dev/httpServer.js';
import { createServerMediaStore } from '../../functions/client/serverMediaStore.js';
import { OFFLINE_MESSAGE } from '../../functions/domain/errors.js';

let server;

afterEach(() => server.stop());

test.each([
  ['drops the connection', request => request.socket.destroy(), undefined],
  ['never answers', () => {}, 50],
  [
    'is a captive portal',
    (request, response) => response.send('<h1>Wi-Fi sign-in</h1>'),
    undefined,
  ],
])(
  'an upload fails as offline when the server %s',
  async (name, handleRequest, timeoutMs) => {
    server = await startHttpServer(express().use(handleRequest), 0);
    const mediaStore = createServerMediaStore({
      siteUrl: server.url,
      getIdToken: async () => 'token',
      timeoutMs,
    });
    await expect(
      mediaStore.put({ base64: 'AAAA' }, 'owner/photo/first'),
    ).rejects.toThrow(OFFLINE_MESSAGE);
  },
);
