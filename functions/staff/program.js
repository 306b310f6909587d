import { Command } from 'commander';
import { registerAccountCommands } from './accountCommands.js';
import { registerContactCommands } from './contactCommands.js';
import { registerQualificationCommands } from './qualificationCommands.js';
import { registerSupportCommands } from './supportCommands.js';

/** Returns the staff tool as a Commander program. `getContext()` returns the server context. */
export const createStaffProgram = getContext => {
  const program = new Command('staff').description(
    "Curbcard's tool for support staff",
  );
  registerAccountCommands(program, getContext);
  registerContactCommands(program, getContext);
  registerQualificationCommands(program, getContext);
  registerSupportCommands(program, getContext);
  return program;
};
