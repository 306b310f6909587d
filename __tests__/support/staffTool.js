import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { resolveProjectPath } from '../../dev/paths.js';

/** Runs the staff tool against the stack's project and returns its standard output. */
export const runStaffTool = async (...args) => {
  const { stdout } = await promisify(execFile)(process.execPath, [
    resolveProjectPath('dev/staff.js'),
    ...args,
  ]);
  return stdout;
};
