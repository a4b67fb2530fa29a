const { dependencies } = require('./package.json');

const TEST_FILES = ['*.test.js', '*.bench.js'];

// These also run in Jest and in the preview. Every other React Native package needs a phone.
const PORTABLE_PACKAGES = [
  'lucide-react-native',
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];
const NATIVE_PACKAGES = Object.keys(dependencies).filter(
  name => name.includes('react-native') && !PORTABLE_PACKAGES.includes(name),
);

const OVERLAY_MESSAGE = 'It is drawn above the motion lock. Use src/components/Sheet.';
const SERVICE_MESSAGE = 'Import it in src/services/native, and call it through useServices().';

const RESTRICTED_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['ActionSheetIOS', 'Alert', 'Modal', 'ToastAndroid'],
    message: OVERLAY_MESSAGE,
  },
  ...['lucide-react-native', 'lucide-react-native/icons', 'date-fns'].map(name => ({
    name,
    message: 'Metro bundles the whole index. Import one module by its subpath.',
  })),
];
const NATIVE_IMPORT_PATTERNS = [
  { group: NATIVE_PACKAGES, message: SERVICE_MESSAGE },
  {
    group: ['react-native'],
    importNames: ['Linking', 'NativeModules', 'PermissionsAndroid', 'Share', 'Vibration'],
    message: SERVICE_MESSAGE,
  },
];

const RESTRICTED_SYNTAX = [
  {
    selector: 'Property[key.name="presentation"][value.value!="card"]',
    message: OVERLAY_MESSAGE,
  },
  {
    selector:
      'BinaryExpression[left.property.name="OS"][right.value="web"], Property[key.name="web"]',
    message: 'src has no web branch. Hand a stand-in in from dev/preview.',
  },
];
const COLOR_LITERAL_SYNTAX = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Use a colour from src/theme.',
};

// A layer may import only from its own row and from the rows below it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks'],
  ['store'],
  ['sync', 'data'],
  ['services', 'theme', 'i18n'],
  ['domain', 'content'],
].map(directories => directories.map(directory => `./src/${directory}`));

const LAYER_ZONES = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports follow the order of LAYERS in .eslintrc.js.',
}));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['i18next', 'import'],
  env: { es2022: true },
  globals: { Request: 'readonly', Response: 'readonly' },
  ignorePatterns: ['/android', '/ios', '/server', 'build', 'coverage', '*.d.ts'],
  reportUnusedDisableDirectives: true,
  rules: {
    'react/react-in-jsx-scope': 'off',
    // On a phone, a leaked 0 or '' outside Text throws.
    'react/jsx-no-leaked-render': 'error',
  },
  overrides: [
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest' } },
    { files: [...TEST_FILES, 'dev/**', 'scripts/**'], env: { jest: true, node: true } },
    { files: ['dev/preview/**', 'e2e/**'], env: { browser: true, node: true } },
    {
      files: ['src/**/*.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            // Neither text without letters nor the name of a theme colour is translated.
            words: { exclude: [/^\P{L}+$/u, /^([a-z]+[A-Z]\w*|text)$/] },
            'jsx-attributes': {
              include: [/(label|title|text|message|hint|placeholder|caption|description)$/i],
            },
          },
        ],
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...LAYER_ZONES,
              { target: './src', from: ['./dev', './e2e'] },
              {
                target: ['./src/*.js', './src/services/*.js', './src/!(services)/**'],
                from: './src/services/native',
              },
            ],
          },
        ],
        'no-restricted-globals': ['error', 'alert', 'document', 'navigator', 'window'],
        'no-restricted-imports': [
          'error',
          {
            paths: RESTRICTED_IMPORTS,
            patterns: NATIVE_IMPORT_PATTERNS,
          },
        ],
        'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, COLOR_LITERAL_SYNTAX],
      },
    },
    {
      files: ['src/theme/**'],
      rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] },
    },
    {
      files: ['src/services/native/**'],
      rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }] },
    },
    {
      files: ['src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: RESTRICTED_IMPORTS,
            patterns: [{ group: ['*react*', '*redux*'], message: 'src/domain holds pure rules.' }],
          },
        ],
      },
    },
  ],
};
