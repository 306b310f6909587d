// Usage: npm test [-- <suite> [arguments for its runner]]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runWithStack } from './stack/runWithStack.js';

const buildJestCommand = (...projects) => [
  'jest',
  ...projects.map(project => `--selectProjects=${project}`),
  '--maxWorkers=2',
];

const COMMANDS_BY_SUITE = {
  unit: buildJestCommand('unit'),
  native: buildJestCommand('native-android', 'native-ios'),
  rules: buildJestCommand('rules'),
  server: buildJestCommand('server'),
  browser: ['playwright', 'test'],
  release: buildJestCommand('release'),
};

const [selectedSuite, ...runnerArguments] = process.argv.slice(2);
if (selectedSuite && !COMMANDS_BY_SUITE[selectedSuite]) {
  throw new Error(
    `The suite must be one of: ${Object.keys(COMMANDS_BY_SUITE).join(', ')}`,
  );
}

const runSuites = async () => {
  const failedSuites = [];
  for (const suite of selectedSuite
    ? [selectedSuite]
    : Object.keys(COMMANDS_BY_SUITE)) {
    const [command, ...args] = COMMANDS_BY_SUITE[suite];
    const [exitCode] = await once(
      spawn(command, [...args, ...runnerArguments], { stdio: 'inherit' }),
      'exit',
    );
    if (exitCode !== 0) {
      failedSuites.push(suite);
    }
  }
  console.log(
    failedSuites.length > 0
      ? `Failed suites: ${failedSuites.join(', ')}`
      : 'All suites passed',
  );
  return failedSuites.length;
};

await runWithStack({ isProduction: true }, runSuites);
