import { createContext } from '../context.js';
import { createStaffProgram } from './program.js';

// Created on demand, so that commands which use no server need no settings.
let context;
const getContext = () => {
  context ??= createContext(process.env);
  return context;
};

try {
  await createStaffProgram(getContext).parseAsync();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await context?.firestore.terminate();
}
