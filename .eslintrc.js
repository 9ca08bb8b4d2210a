// Each layer lists the layers that it may import. Every layer may also import itself.
const SHARED = ['src/constants', 'src/localization', 'src/utils', 'protocol'];
const READ_SIDE = [...SHARED, 'src/rules', 'src/queries'];
const ALLOWED_IMPORTS = {
  protocol: [],
  server: ['protocol'],
  'src/constants': [],
  'src/localization': [],
  'src/utils': ['src/constants', 'src/localization'],
  'src/rules': ['protocol'],
  'src/queries': ['protocol', 'src/rules'],
  'src/storage': [...SHARED, 'src/rules'],
  'src/services': READ_SIDE,
  'src/sync': [...READ_SIDE, 'src/storage'],
  'src/actions': [...READ_SIDE, 'src/storage', 'src/sync'],
  'src/device': SHARED,
  'src/createServices.js': [
    ...READ_SIDE,
    'src/storage',
    'src/services',
    'src/sync',
    'src/actions',
  ],
  'src/context': READ_SIDE,
  'src/components': [...READ_SIDE, 'src/context'],
  'src/screens': [...READ_SIDE, 'src/context', 'src/components'],
  'src/stacks': [...READ_SIDE, 'src/context', 'src/components', 'src/screens'],
  'App.jsx': [...SHARED, 'src/context', 'src/stacks'],
  'index.js': ['src/device', 'src/createServices.js', 'App.jsx'],
};
const ALL_LAYERS = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test', 'bench'];

const importZones = Object.entries(ALLOWED_IMPORTS).map(
  ([layer, allowedLayers]) => ({
    target: layer,
    from: ALL_LAYERS.filter(
      other => other !== layer && !allowedLayers.includes(other),
    ),
  }),
);

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-share',
].map(name => ({ name, message: 'Only src/device/ imports native modules.' }));

const INDEX_MODULES = ['@fortawesome/free-solid-svg-icons', 'date-fns'].map(
  name => ({
    name,
    message: 'Import by subpath: Metro bundles the whole index.',
  }),
);

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_PROPERTIES = [
  ...['toSorted', 'groupBy', 'fromAsync', 'formatToParts'].map(property => ({
    property,
  })),
  ...[
    'PluralRules',
    'DisplayNames',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'Locale',
  ].map(property => ({ object: 'Intl', property })),
  { object: 'AbortSignal', property: 'timeout' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const TEXT_PROPS =
  '/^(aria-label|accessibilityLabel|accessibilityHint|placeholder|label|title|subtitle|body|description|message|hint|unit|\\w+Label)$/';
const TEXT_LITERAL =
  ':matches(Literal[value=/[A-Za-z]/], TemplateLiteral:has(TemplateElement[value.raw=/(^| )[A-Za-z]+( |$)/]))';
const TEXT_CONTAINERS = [
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${TEXT_PROPS}] > JSXExpressionContainer`,
];
const LITERAL_TEXT_RESTRICTIONS = [
  'JSXText[value=/\\S/]',
  `JSXAttribute[name.name=${TEXT_PROPS}] > Literal`,
  ...TEXT_CONTAINERS.flatMap(container => [
    `${container} > ${TEXT_LITERAL}`,
    `${container} > :matches(ConditionalExpression, LogicalExpression) > ${TEXT_LITERAL}`,
  ]),
].map(selector => ({
  selector: `${selector}:not([raw=/^(null|true|false)$/])`,
  message: 'User-facing text belongs in src/localization/.',
}));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'android/', 'ios/', '!.*.js', '!.ci'],
  settings: {
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones: importZones }],
    // There is no type checker to catch a wrong import.
    'import/named': 'error',
    'import/default': 'error',
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['./index.js', 'App.jsx', 'src/**', 'protocol/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...DEVICE_LIBRARIES,
          ...INDEX_MODULES,
        ],
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'TextDecoder', 'window', 'document'].map(
            name => ({ name, message: HERMES_MESSAGE }),
          ),
        ],
        'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
        'no-restricted-syntax': [
          'error',
          ...LITERAL_TEXT_RESTRICTIONS,
          {
            selector: 'Property[key.name=/^(signDisplay|notation)$/]',
            message: HERMES_MESSAGE,
          },
          {
            selector: 'Literal[value=/#[0-9A-Fa-f]{6}|rgba?\\(/]',
            message: 'Colors belong in src/constants/tokens.js.',
          },
        ],
      },
    },
    {
      files: ['src/device/**'],
      rules: { 'no-restricted-imports': ['error', ...INDEX_MODULES] },
    },
    {
      files: ['src/constants/tokens.js'],
      rules: { 'no-restricted-syntax': 'off' },
    },
    {
      files: [
        './*.js',
        '.*.js',
        '.ci/**',
        'server/**',
        'dev/**',
        'test/**',
        'bench/**',
      ],
      excludedFiles: ['./index.js'],
      env: { node: true },
    },
    {
      files: ['dev/browser/**', 'test/browser/**', 'bench/browser/**'],
      env: { browser: true },
    },
    {
      files: ['test/**'],
      excludedFiles: ['test/browser/**'],
      env: { jest: true },
    },
  ],
};
