const ESM_ONLY_PACKAGES = [
  '@exodus/bytes',
  'eta',
  'is-network-error',
  'jose',
  'p-limit',
  'p-retry',
  'p-timeout',
  'uuid',
  'yocto-queue',
];

const defineNodeProject = name => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/__tests__/${name}/**/*.test.js`],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`,
  ],
});

// Name prefixes of the packages that only Metro's Babel preset makes loadable.
const UNCOMPILED_PACKAGES = [
  ...ESM_ONLY_PACKAGES,
  '@firebase',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'firebase',
  'lucide-react-native',
  'react-native',
];

const defineNativeProject = platform => ({
  displayName: `native-${platform}`,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['<rootDir>/__tests__/native/**/*.test.{js,jsx}'],
  testPathIgnorePatterns: [`\\.(?!${platform})(android|ios)\\.test\\.`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '@shopify/flash-list/jestSetup',
    '<rootDir>/__tests__/native/support/setup.js',
  ],
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { caller: { platform } }],
    '^.+\\.(jsx|mjs)$': ['babel-jest', { caller: { platform } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
});

module.exports = {
  testTimeout: 60000,
  projects: [
    ...['unit', 'rules', 'server', 'release'].map(defineNodeProject),
    ...['android', 'ios'].map(defineNativeProject),
  ],
};
