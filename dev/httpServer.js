import { once } from 'node:events';
import { HOST } from './addresses.js';

/** Serves an Express `app` on loopback and returns `{url, stop}`. Port 0 picks a free one. */
export const startHttpServer = async (app, port) => {
  const server = app.listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
    },
  };
};
