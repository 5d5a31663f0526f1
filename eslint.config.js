const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const REACT = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@/components/*', '@/lib/hooks/*'],
  message: 'This layer takes the phone’s parts as arguments and knows nothing of React.',
};
const SIMULATOR = {
  group: ['@/lib/simulator/*', '@/components/demo/*'],
  message: 'Only .web twins and the demo panel may reach the simulator, so that phones never bundle it.',
};
const ICON_ROOT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the package root adds megabytes to the bundle.',
};
const layers = (...names) => ({
  group: names.map((name) => `@/lib/${name}/*`),
  allowTypeImports: true,
  message: 'Data flows one way: radio, lib/ble, a service, a store, a screen.',
});
const border = (files, patterns, ignores = []) => ({
  files,
  ignores,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-named-as-default-member': 'off',
      'no-console': 'error',
    },
  },
  {
    files: ['tests/**/*.ts', 'tests/**/*.tsx', 'e2e/**/*.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['scripts/**'], rules: { 'no-console': 'off' } },
  { files: ['*.js', 'plugins/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  border(
    ['lib/radar/**/*.ts', 'lib/protocols/**/*.ts'],
    [REACT, SIMULATOR, layers('ble', 'phone', 'db', 'services', 'stores')],
  ),
  border(['lib/ble/**/*.ts'], [REACT, SIMULATOR, layers('db', 'services', 'stores')], ['lib/ble/plx/**']),
  border(['lib/ble/plx/**/*.ts', 'lib/phone/**/*.ts'], [SIMULATOR, layers('db', 'services', 'stores')]),
  border(['lib/services/**/*.ts', 'lib/stores/**/*.ts'], [REACT, SIMULATOR]),
  border(
    ['app/**/*.tsx', 'components/**/*.{ts,tsx}', 'lib/hooks/**/*.ts'],
    [SIMULATOR, ICON_ROOT, layers('db', 'ble', 'phone')],
    ['components/demo/**', '**/*.web.tsx'],
  ),
]);
