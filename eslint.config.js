const { readdirSync } = require('node:fs');
const js = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const reactNative = require('eslint-plugin-react-native');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const featureNames = readdirSync(`${__dirname}/src/features`);

const importZones = [
  { target: './src', from: './dev', message: 'Nothing in dev/ may ship.' },
  { target: './src/shared', from: ['./src/features', './src/app'] },
  { target: './src/features', from: './src/app' },
  {
    target: ['./src/app/**', './src/features/**', './src/shared/!(infrastructure)/**'],
    from: './src/shared/infrastructure',
    message: 'Only entry points import native adapters. Use the port from useServices().',
  },
  ...featureNames.map(name => ({
    target: ['./src/app/**', `./src/features/!(${name})/**`],
    from: `./src/features/${name}`,
    except: ['./index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
];

module.exports = defineConfig(
  { ignores: ['android', 'ios', 'server', 'build', '.data', 'src/shared/api/schema.d.ts'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/*.{ts,tsx,mts}', 'index.js', 'dev/index.js'],
    extends: [typescript.configs.recommended, reactHooks.configs['recommended-latest']],
    rules: {
      eqeqeq: 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/tests/**'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: { 'import-x': importX, 'react-native': reactNative },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: the barrel adds 1.9 MB to the bundle.',
            },
          ],
        },
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-raw-text': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/naming-convention': [
        'error',
        { selector: 'typeLike', format: ['PascalCase'], custom: { regex: '^I[A-Z]', match: false } },
        { selector: 'variable', modifiers: ['destructured'], types: ['boolean'], format: null },
        {
          selector: 'variable',
          types: ['boolean'],
          format: ['PascalCase'],
          prefix: ['is', 'has', 'should', 'can'],
        },
      ],
    },
  },
  prettier,
);
