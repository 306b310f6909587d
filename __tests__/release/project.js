import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { resolveProjectPath } from '../../dev/paths.js';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export const PLATFORMS = ['android', 'ios'];
export const PROJECT_ROOT = resolveProjectPath();
export const SHIPPED_PATHS = [
  'index.js',
  'App.jsx',
  'src',
  'functions/domain',
  'functions/client',
];

/** A relative `filePath` resolves from the project root. */
export const readText = filePath =>
  readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');

export const readJson = filePath => JSON.parse(readText(filePath));

/** Runs `command` in `cwd`. Returns stdout, or rejects if it fails. */
export const runCommand = async (command, args, cwd = PROJECT_ROOT) => {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
};

/** Returns a directory that is removed after the current test file. */
export const createTempDirectory = () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'curbcard-release-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
};
