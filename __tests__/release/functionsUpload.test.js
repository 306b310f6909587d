import { cpSync } from 'node:fs';
import path from 'node:path';
import {
  PROJECT_ROOT,
  createTempDirectory,
  readJson,
  runCommand,
} from './project.js';

const INSTALL_TIMEOUT_MS = 10 * 60 * 1000;

const checkoutDirectory = createTempDirectory();
const uploadDirectory = createTempDirectory();

const isUploaded = filePath => !/(node_modules|\.local|\.log)$/.test(filePath);

const getLockedVersion = (directory, name) =>
  readJson(path.join(directory, 'package-lock.json')).packages[
    `node_modules/${name}`
  ].version;

// Repeats a deploy: the predeploy script, then an install of functions/ with nothing around it.
beforeAll(async () => {
  for (const name of [
    '.npmrc',
    'package.json',
    'package-lock.json',
    'functions',
  ]) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(checkoutDirectory, name), {
      recursive: true,
      filter: isUploaded,
    });
  }
  await runCommand('npm', ['run', 'lock:functions'], checkoutDirectory);
  cpSync(path.join(checkoutDirectory, 'functions'), uploadDirectory, {
    recursive: true,
  });
  await runCommand(
    'npm',
    ['ci', '--prefer-offline', '--no-audit', '--no-fund'],
    uploadDirectory,
  );
}, INSTALL_TIMEOUT_MS);

test('the upload loads by itself, without dev/ or settings', async () => {
  const script = "console.log(Object.keys(await import('./index.js')).join())";
  const output = await runCommand(
    process.execPath,
    ['--input-type=module', '--eval', script],
    uploadDirectory,
  );
  expect(output.trim().split(',')).toEqual(
    expect.arrayContaining(['command', 'site', 'sweep']),
  );
});

test('the upload keeps the tested version of an indirect dependency', () => {
  const name = '@google-cloud/firestore';
  expect(getLockedVersion(uploadDirectory, name)).toBe(
    getLockedVersion(PROJECT_ROOT, name),
  );
});
