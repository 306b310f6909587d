import bookings from './bookings/index.js';
import broadcasts from './broadcasts/index.js';
import businessPage from './businessPage/index.js';
import contacts from './contacts/index.js';
import invoices from './invoices/index.js';
import media from './media/index.js';
import messages from './messages/index.js';
import payments from './payments/index.js';
import quotes from './quotes/index.js';
import reviews from './reviews/index.js';
import support from './support/index.js';
import webRequests from './webRequests/index.js';

/**
 * A feature may export `commands` (see commands/runCommand.js), `sweepTasks`
 * (see sweep.js) and `jobCompletionSteps` (see jobs/handleJobChange.js).
 */
const FEATURES = [
  bookings,
  broadcasts,
  businessPage,
  contacts,
  invoices,
  media,
  messages,
  payments,
  quotes,
  reviews,
  support,
  webRequests,
];

export const COMMANDS = new Map(
  FEATURES.flatMap(({ commands = {} }) => Object.entries(commands)),
);

export const SWEEP_TASKS = FEATURES.flatMap(
  ({ sweepTasks = [] }) => sweepTasks,
);

export const JOB_COMPLETION_STEPS = FEATURES.flatMap(
  ({ jobCompletionSteps = [] }) => jobCompletionSteps,
);
