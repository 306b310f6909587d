// An ESLint configuration that reports APIs which Node or Chromium have and the
// phone runtime lacks. Compare the lists with lib/VM/JSLib and doc/IntlAPIs.md
// in the Hermes repository whenever HERMES_VERSION changes.
export const HERMES_VERSION = '250829098.0.17';

const HERMES_GLOBALS = ['atob', 'btoa', 'Intl', 'TextEncoder'];

const REACT_NATIVE_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'Blob',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'File',
  'FileReader',
  'FormData',
  'Headers',
  'performance',
  'queueMicrotask',
  'Request',
  'requestAnimationFrame',
  'requestIdleCallback',
  'require',
  'Response',
  'setInterval',
  'setTimeout',
  'WebSocket',
  'XMLHttpRequest',
];

// Expo's TextDecoder supports only UTF-8.
const EXPO_GLOBALS = [
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
];

const MISSING_GLOBALS = [
  'Atomics',
  'FinalizationRegistry',
  'SharedArrayBuffer',
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['isRawJSON', 'rawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = [
  'formatRange',
  'formatRangeToParts',
  'getOrInsert',
  'getOrInsertComputed',
  'setFromBase64',
  'setFromHex',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
  'transferToFixedLength',
];

// Matches `map.values().filter` and `text.matchAll(pattern).map`, but not
// `Object.values(object).filter`.
const ITERATOR_HELPER_SELECTOR = [
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
  'CallExpression.object:matches([arguments.length=0][callee.property.name=/^(entries|keys|values)$/], [callee.property.name="matchAll"])',
].join(' > ');

export const HERMES_LINT_CONFIG = {
  env: { es2022: true },
  parserOptions: {
    ecmaVersion: 'latest',
    sourceType: 'module',
    ecmaFeatures: { jsx: true },
  },
  globals: Object.fromEntries(
    [...HERMES_GLOBALS, ...REACT_NATIVE_GLOBALS, ...EXPO_GLOBALS].map(name => [
      name,
      'readonly',
    ]),
  ),
  rules: {
    'no-undef': 'error',
    'no-restricted-globals': ['error', ...MISSING_GLOBALS],
    'no-restricted-properties': [
      'error',
      ...MISSING_METHODS.map(property => ({ property })),
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(
        ([object, properties]) =>
          properties.map(property => ({ object, property })),
      ),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: ITERATOR_HELPER_SELECTOR,
        message: 'Hermes has no iterator helpers.',
      },
    ],
  },
};
