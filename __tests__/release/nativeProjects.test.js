import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, readJson, readText } from './project.js';

const { name: componentName } = readJson('app.json');

test('Android starts the component named in app.json', () => {
  expect(
    readText('android/app/src/main/java/com/curbcard/app/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${componentName}"`);
});

test('iOS starts the component named in app.json', () => {
  expect(readText('ios/Curbcard/AppDelegate.swift')).toContain(
    `reactNativeFactoryModuleName = "${componentName}"`,
  );
});

test("Info.plist names Expo's scene delegate, which iOS 27 requires", () => {
  const [, className] = readText('ios/Curbcard/Info.plist').match(
    /UISceneDelegateClassName<\/key>\s*<string>(\w+)/,
  );

  expect(
    readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain(`@objc(${className})`);
});

test('Info.plist registers every font file', () => {
  const expectedFonts = readdirSync(path.join(PROJECT_ROOT, 'src/assets/fonts'))
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => `fonts/${fileName}`);

  const registeredFonts = readText('ios/Curbcard/Info.plist').match(
    /fonts\/.+\.ttf/g,
  );

  expect(new Set(registeredFonts)).toEqual(new Set(expectedFonts));
});
