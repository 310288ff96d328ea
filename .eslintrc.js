/** A layer may import only the layers after it. */
const layers = [
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'database',
  'libs',
  'types',
].map(name => `./src/${name}`);

const importZones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1),
    message: 'Imports run one way; see docs/architecture.md.',
  })),
  {
    target: layers,
    from: './src/device',
    message: 'Only entry points import src/device; use the Device interface.',
  },
  {
    target: './src/device',
    from: layers.slice(0, layers.indexOf('./src/libs')),
    message: 'src/device depends on src/libs and src/types only.',
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test'],
    message: 'The release must build with dev/ and test/ deleted.',
  },
];

const message = 'Hermes does not implement it.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
      property => ({ object: 'Intl', property, message }),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Literal[regex.pattern=/\\(\\?<[A-Za-z]/]',
      message: 'Hermes omits named groups from matchAll; use numbered groups.',
    },
    {
      selector: 'MemberExpression[object.name="Date"][property.name="parse"]',
      message: 'Hermes parses ISO dates only; use date-fns.',
    },
    {
      selector:
        'NewExpression[callee.name="Date"] > :matches(TemplateLiteral, Literal[value=type(string)])',
      message: 'Hermes parses ISO dates only; use date-fns.',
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'out/', '*.generated.*'],
  env: { es2021: true },
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones: importZones }],
    'import/order': ['error', { alphabetize: { order: 'asc' } }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    { files: ['src/**'], rules: { ...hermesRules, 'no-console': 'error' } },
    { files: ['dev/**', 'test/**'], env: { browser: true, node: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
