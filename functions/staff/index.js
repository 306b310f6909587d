import { Command } from 'commander';
import { createContext } from '../context.js';
import { registerAccountCommands } from './accountCommands.js';
import { registerContactCommands } from './contactCommands.js';
import { registerQualificationCommands } from './qualificationCommands.js';
import { registerSupportCommands } from './supportCommands.js';

// Created on demand, so that commands which use no server need no settings.
let context;
const getContext = () => {
  context ??= createContext(process.env);
  return context;
};

const program = new Command('staff').description(
  "Curbcard's tool for support staff",
);
registerAccountCommands(program, getContext);
registerContactCommands(program, getContext);
registerQualificationCommands(program, getContext);
registerSupportCommands(program, getContext);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await context?.firestore.terminate();
}
