const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// A folder may import from those after it, never from those before.
const APP_LAYERS = ['app', 'screens', 'components', 'hooks', 'contexts', 'services', 'stores', 'lib'];
const SHARED_LAYERS = ['domain', 'types', 'constants'];
const LAYERS = [...APP_LAYERS, ...SHARED_LAYERS];
const BACKEND_ENTRANCES = ['backend/http', 'backend/trpc', 'backend/realtime', 'backend/jobs', 'backend/workers'];
const TOOLING = ['dev', 'test', 'bench', 'scripts'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: [...LAYERS, 'backend', 'index.tsx', 'Root.tsx'], from: TOOLING },
  { target: 'backend', from: APP_LAYERS },
  { target: SHARED_LAYERS, from: 'backend' },
  { target: [...APP_LAYERS, 'index.tsx', 'Root.tsx'], from: 'backend', except: ['./trpc/router.ts'] },
  { target: 'backend/services', from: BACKEND_ENTRANCES },
  { target: ['backend/db', 'backend/adapters'], from: [...BACKEND_ENTRANCES, 'backend/services'] },
  { target: ['backend/http', 'backend/trpc'], from: 'backend/db' },
];

const DEV_FLAG = { name: '__DEV__', message: 'The dev entry hands things in.' };

// The type checker and Jest know all of these, and a phone does not.
const NOT_ON_PHONES = 'A phone’s JavaScript engine lacks this. Use it only in a .web file.';
const GLOBALS_NOT_ON_PHONES = [
  ...['window', 'document', 'navigator', 'location', 'history', 'matchMedia', 'getComputedStyle', 'Notification'],
  ...['localStorage', 'sessionStorage', 'indexedDB', 'crypto', 'BroadcastChannel', 'MessageChannel', 'Worker'],
  ...['ResizeObserver', 'IntersectionObserver', 'Buffer', 'Iterator', 'FinalizationRegistry'],
];
const PROPERTIES_NOT_ON_PHONES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { property: 'fromAsync' },
  { property: 'throwIfAborted' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];
const SITE_ONLY = ['**/*.web.*', '**/browser*', 'screens/company/**'];

const under = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: __dirname } } },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', DEV_FLAG],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // These parse every imported module again to find what the type checker already does.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: under(APP_LAYERS),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon by its own path.' },
          ],
          patterns: [
            { group: ['**/backend/**'], allowTypeImports: true, message: 'The app takes only the router’s type.' },
          ],
        },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: under(LAYERS),
    ignores: SITE_ONLY,
    rules: {
      'no-restricted-globals': [
        'error',
        DEV_FLAG,
        ...GLOBALS_NOT_ON_PHONES.map((name) => ({ name, message: NOT_ON_PHONES })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_NOT_ON_PHONES.map((use) => ({ ...use, message: NOT_ON_PHONES })),
      ],
    },
  },
  { files: TOOLING.map((folder) => `${folder}/**`), rules: { 'no-console': 'off' } },
  // Neither the type checker nor a test would notice a missing import here.
  { files: ['bench/**'], languageOptions: { globals: { Buffer: 'readonly' } }, rules: { 'no-undef': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
