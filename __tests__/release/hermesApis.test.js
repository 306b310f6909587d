import { ESLint } from 'eslint';
import { HERMES_LINT_CONFIG, HERMES_VERSION } from './hermesLintConfig.js';
import { PROJECT_ROOT, readJson, SHIPPED_PATHS } from './project.js';

const eslint = new ESLint({
  cwd: PROJECT_ROOT,
  baseConfig: HERMES_LINT_CONFIG,
  useEslintrc: false,
  allowInlineConfig: false,
  extensions: ['.js', '.jsx'],
});

const listProblems = results =>
  results.flatMap(({ filePath, messages }) =>
    messages.map(({ line, message }) => `${filePath}:${line} ${message}`),
  );

test('shipped code uses no API that the phone runtime lacks', async () => {
  expect(listProblems(await eslint.lintFiles(SHIPPED_PATHS))).toEqual([]);
});

test('the API lists describe the installed Hermes version', () => {
  expect(readJson('node_modules/hermes-compiler/package.json').version).toBe(
    HERMES_VERSION,
  );
});

test.each([
  'Buffer.from("a")',
  'crypto.randomUUID()',
  '[].toSorted()',
  'Object.groupBy([], String)',
  'new Intl.ListFormat()',
  'new Map().values().filter(Boolean)',
  '"a".matchAll(/a/g).map(String)',
])('the check reports %s', async source => {
  expect(listProblems(await eslint.lintText(source))).toHaveLength(1);
});
