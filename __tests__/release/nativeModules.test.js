import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import {
  createTempDirectory,
  PLATFORMS,
  PROJECT_ROOT,
  readJson,
  runCommand,
} from './project.js';

const outputDirectory = createTempDirectory();

const nativeDependencies = Object.keys(
  readJson('package.json').dependencies,
).filter(name =>
  ['android', 'apple', 'ios'].some(directory =>
    existsSync(path.join(PROJECT_ROOT, 'node_modules', name, directory)),
  ),
);

const runAutolinking = async (command, platform) =>
  JSON.parse(
    await runCommand('node_modules/.bin/expo-modules-autolinking', [
      command,
      '--json',
      `--platform=${platform}`,
    ]),
  );

describe.each(PLATFORMS)('on %s', platform => {
  test('autolinking lists every native dependency', async () => {
    const { dependencies } = await runAutolinking(
      'react-native-config',
      platform,
    );
    const { modules } = await runAutolinking(
      'resolve',
      platform === 'ios' ? 'apple' : platform,
    );

    expect([
      ...Object.keys(dependencies),
      ...modules.map(({ packageName }) => packageName),
    ]).toEqual(expect.arrayContaining(nativeDependencies));
  });

  test('codegen generates a header for every library spec', async () => {
    const outputPath = path.join(outputDirectory, platform);
    const expectedHeaders = nativeDependencies
      .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
      .filter(config => config && !config.includesGeneratedCode)
      .map(config => `${config.name}.h`);

    // The generator behind `react-native codegen`. That command has no
    // --forceOutputPath, so it writes the core Android specs to node_modules.
    await runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      `--path=${PROJECT_ROOT}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputPath}`,
      '--forceOutputPath',
    ]);

    const fileNames = readdirSync(outputPath, { recursive: true }).map(
      filePath => path.basename(filePath),
    );
    expect(fileNames).toEqual(expect.arrayContaining(expectedHeaders));
  });
});
