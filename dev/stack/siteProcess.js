// Serves the site's Express app at the root of its own port, and runs the
// sweep on a timer because the Functions emulator never fires a schedule.
import { setTimeout as sleep } from 'node:timers/promises';
import { createContext } from '../../functions/context.js';
import { runSweep } from '../../functions/features/sweep.js';
import { createSiteApp } from '../../functions/site/app.js';
import { getPort } from '../addresses.js';
import { startHttpServer } from '../httpServer.js';

const SWEEP_INTERVAL_MS = 5000;

const context = createContext(process.env);
await startHttpServer(createSiteApp(context), getPort('site'));
console.log('Site ready');

for (;;) {
  await sleep(SWEEP_INTERVAL_MS);
  await runSweep(context).catch(console.error);
}
