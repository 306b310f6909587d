import { SWEEP_TASKS } from './index.js';

/** Runs each `task(context)` for the work that is due at `context.getNow()`. */
export const runSweep = async context => {
  const results = await Promise.allSettled(
    SWEEP_TASKS.map(task => task(context)),
  );
  const errors = results
    .filter(({ status }) => status === 'rejected')
    .map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} sweep tasks failed`);
  }
};
