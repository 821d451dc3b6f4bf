const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const testFiles = ['**/*.test.*'];

const devImports = { group: ['**/dev/**'], message: 'mobile/ never imports dev/; an entry hands stand-ins in.' };
const deviceImports = { group: ['@/device', '@/device/**'], message: 'Only an entry point imports device/.' };
const hardwareImports = {
  regex:
    '^(expo-(camera|crypto|file-system|haptics|image-manipulator|key-event|localization|location|media-library|nearby-connections|secure-store|sharing|speech|task-manager|video|widgets)|react-native-(audio-api|ble-manager|incall-manager|maps|notify-kit|video-trim)|@react-native-(async-storage|community)/.*)(/|$)',
  message: 'Only device/ imports hardware libraries; use an interface from services/.',
};
const viewImports = {
  regex: '^(react|react-native|@/(screens|components|hooks|navigation)(/.*)?)$',
  allowTypeImports: true,
  message: 'This layer runs without React.',
};
const storeImports = {
  group: ['@/stores/**', '@/runtime/**'],
  allowTypeImports: true,
  message: 'Imports run from stores to call/ and voice/ to services/, never back.',
};

function restrictImports(files, patterns) {
  return { files, ignores: testFiles, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const appRestrictions = [devImports, deviceImports, hardwareImports];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/generated', '**/*.gen.*', '**/ios', '**/android', 'build', 'server']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // TypeScript checks these, much faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand stand-ins in from a dev entry point.' }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  // Playwright names a fixture's callback `use`, which is not the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports(['mobile/**'], appRestrictions),
  restrictImports(['mobile/{stores,runtime,location,plans}/**'], [...appRestrictions, viewImports]),
  restrictImports(['mobile/runtime/RuntimeContext.ts'], appRestrictions),
  restrictImports(['mobile/{call,voice,services}/**'], [...appRestrictions, viewImports, storeImports]),
  restrictImports(['mobile/index.ts', 'mobile/{device,modules}/**'], [devImports]),
]);
