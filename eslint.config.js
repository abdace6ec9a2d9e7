const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'tools', 'components', 'hooks', 'store', 'widget', 'lib'];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const layerZones = [
  ...LAYERS.slice(1).map((layer) => ({
    target: layer,
    from: LAYERS.slice(0, LAYERS.indexOf(layer)),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: 'lib',
    from: ['constants', 'context', 'services'],
    message: 'lib depends on no other source directory.',
  },
];

const devZone = { target: '.', from: 'dev', message: 'Only tests and dev import dev.' };

const decimalImport = {
  regex: '^decimal\\.js',
  message: 'Import the configured constructor from @/lib/number/decimal.',
};

const assetPackageRootImport = {
  regex: '^(@expo/vector-icons|@expo-google-fonts/[^/]+)$',
  message: 'Import by subpath: the package root bundles every font file.',
};

const frameworkImport = {
  regex: '^@?(react|expo|redux)',
  allowTypeImports: true,
  message: 'lib runs on plain Node and Hermes, without React, React Native, Expo or Redux.',
};

function restrictPaths(zones) {
  return { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] };
}

function restrictPackages(patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '{,dev/}{android,ios}', 'coverage', 'test-results']),
  expoConfig,
  {
    // TypeScript checks imports from packages; parsing them here only costs time.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      ...restrictPaths([...layerZones, devZone]),
      ...restrictPackages([decimalImport, assetPackageRootImport]),
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The compiler reports redeclarations, and allows a type and a value to share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  { files: [...TEST_FILES, 'dev/**'], rules: restrictPaths(layerZones) },
  { files: ['registerApp.tsx'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['lib/**'], rules: restrictPackages([decimalImport, frameworkImport]) },
  { files: ['lib/number/decimal.ts'], rules: restrictPackages([frameworkImport]) },
]);
