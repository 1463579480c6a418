import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// For each directory of src/, the other directories that it may import.
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  api: ['domain'],
  reports: ['domain', 'theme'],
  store: ['domain'],
  sync: ['api', 'domain', 'store'],
  hooks: ['components', 'domain', 'store', 'theme'],
  components: ['domain', 'hooks', 'store', 'theme'],
  device: ['components', 'hooks'],
  screens: ['components', 'domain', 'hooks', 'reports', 'store', 'theme'],
  navigation: ['components', 'domain', 'hooks', 'screens', 'theme'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
    message: 'See ALLOWED_IMPORTS in eslint.config.js.',
  })),
  { target: './src/App.js', from: './src/device', message: 'App receives `device` as a prop.' },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './tests', './e2e', './bench'],
    message: 'The phone app must not import development code.',
  },
];

const message = 'Hermes does not implement this API on every platform.';
const ITERATOR_HELPERS = 'map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'document', 'Iterator', 'localStorage', 'window'].map((name) => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'formatToParts', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Array', property: 'fromAsync', message },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]`,
      message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
    },
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'Browser behavior belongs in dev/preview.',
    },
  ],
};

export default defineConfig([
  globalIgnores(['android', 'build', 'ios', 'server', '.data', '**/.expo', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'import/extensions': ['error', 'always', { ignorePackages: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: { ...hermesRules, 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['**/*.cjs', '*.config.js', '{bench,dev,e2e,tests}/**/*.js', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'tests/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['e2e/**/*.js'],
    rules: {
      // Playwright reads a fixture's dependencies from its first parameter, even when there are none.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // A fixture's callback is named `use`, which the rule mistakes for React's hook.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
