// A layer may import the layers after it and none before it.
const APP_LAYERS = [
  ['src/navigation'],
  ['src/screens'],
  ['src/components'],
  ['src/services/api'],
  ['src/context', 'src/hooks', 'src/store'],
  ['src/services/sync'],
  ['src/services/media'],
  ['src/services/firebase'],
  ['src/services/device'],
  ['src/theme', 'src/utils', 'src/assets'],
];

const SERVER_LAYERS = [
  ['functions/index.js'],
  ['functions/staff'],
  ['functions/context.js', 'functions/settings.js'],
  ['functions/site'],
  ['functions/features'],
  ['functions/gateways'],
  ['functions/db'],
  ['functions/client'],
  ['functions/domain'],
];

const buildLayerZones = layers =>
  layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: 'Imports follow the layer order in docs/architecture.md.',
  }));

const ICON_BARREL = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.3 MB.',
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', 'test-results/'],
  settings: {
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
  },
  rules: {
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'import/named': 'error',
    // The resolver cannot read a package's `exports`, so only relative paths are checked.
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...buildLayerZones(APP_LAYERS),
          ...buildLayerZones(SERVER_LAYERS),
          {
            target: ['index.js', 'App.jsx', 'src', 'functions'],
            from: ['dev', 'bench', '__tests__'],
            message: 'Shipped code must not import development code.',
          },
          {
            target: ['App.jsx', 'src'],
            from: 'functions',
            except: ['./domain'],
            message: 'The app imports only functions/domain.',
          },
          { target: 'functions', from: 'src' },
          {
            target: ['App.jsx', ...APP_LAYERS.slice(0, -2).flat()],
            from: 'src/services/device',
            message: 'Only entry points import device wrappers.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
    },
    {
      files: ['App.jsx', 'src/**'],
      excludedFiles: ['src/services/firebase/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              ICON_BARREL,
              ...['app', 'auth', 'firestore', 'functions'].map(name => ({
                name: `firebase/${name}`,
                message: 'Only src/services/firebase imports firebase.',
              })),
            ],
          },
        ],
      },
    },
    {
      files: [
        '*.config.{js,mjs}',
        '.*.js',
        '{functions,dev,bench,__tests__}/**',
      ],
      excludedFiles: ['functions/{domain,client}/**'],
      env: { node: true },
    },
    {
      files: ['{dev,bench}/**', '__tests__/browser/**'],
      env: { browser: true },
    },
    { files: ['__tests__/**/*.jsx'], env: { jest: true } },
  ],
};
