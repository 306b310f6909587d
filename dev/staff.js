// Runs the staff tool against the emulators of `npm run dev`.
import { DEV_ENVIRONMENT } from './environment.js';

Object.assign(process.env, DEV_ENVIRONMENT);
await import('../functions/staff/index.js');
