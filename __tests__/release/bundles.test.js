import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createTempDirectory,
  PLATFORMS,
  readJson,
  readText,
  runCommand,
  SHIPPED_PATHS,
} from './project.js';

const BUILD_TIMEOUT_MS = 10 * 60 * 1000;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

const isShippedSource = source =>
  [...SHIPPED_PATHS, 'app.json'].some(shippedPath =>
    `${source}/`.startsWith(`/${shippedPath}/`),
  );

const outputDirectory = createTempDirectory();

describe.each(PLATFORMS)('the %s release bundle', platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;

  // Source paths start at the project root. Virtual modules have no leading slash.
  const listProjectSources = () =>
    readJson(sourceMapPath).sources.filter(
      source => source.startsWith('/') && !source.includes('/node_modules/'),
    );

  beforeAll(
    () =>
      runCommand('node_modules/.bin/expo', [
        'export:embed',
        ...['--platform', platform],
        ...['--entry-file', 'index.js'],
        ...['--dev', 'false'],
        ...['--minify', 'false'],
        ...['--bundle-output', bundlePath],
        ...['--sourcemap-output', sourceMapPath],
        ...['--max-workers', '2'],
      ]),
    BUILD_TIMEOUT_MS,
  );

  test(
    'compiles to Hermes bytecode',
    async () => {
      const bytecodePath = `${bundlePath}.hbc`;

      await runCommand(HERMESC_PATH, [
        '-emit-binary',
        '-O',
        '-w',
        `-out=${bytecodePath}`,
        bundlePath,
      ]);

      expect(readFileSync(bytecodePath).toString('hex', 0, 8)).toBe(
        HERMES_BYTECODE_MAGIC,
      );
    },
    BUILD_TIMEOUT_MS,
  );

  test('contains the app and the native services', () => {
    expect(listProjectSources()).toEqual(
      expect.arrayContaining(['/App.jsx', '/src/services/device/index.js']),
    );
  });

  test('contains no development or server code', () => {
    const unexpectedSources = listProjectSources().filter(
      source => !isShippedSource(source),
    );

    expect(unexpectedSources).toEqual([]);
  });

  test('contains no test login', () => {
    const bundle = readText(bundlePath);
    const credentials = Object.values(readJson('dev/logins.json')).flatMap(
      ({ email, password }) => [email, password],
    );

    expect(credentials.filter(value => bundle.includes(value))).toEqual([]);
  });
});
