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

module.exports = {
  testTimeout: 60000,
  projects: ['unit', 'rules', 'server', 'release'].map(defineNodeProject),
};
