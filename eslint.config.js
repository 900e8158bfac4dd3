import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const source = ['{domain,backend,mobile}/src/**/*.{ts,tsx}'];
const tests = ['**/*.test.{ts,tsx}'];

/** Folders of mobile/src from the top down. A folder imports only from its own line and below. */
const appLayers = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components'],
  ['hooks', 'store'],
  ['services'],
  ['database'],
  ['api'],
  ['theme', 'i18n', 'config', 'utils', 'types'],
];
const inApp = (folder) => `./mobile/src/${folder}`;
const upwardImports = appLayers.slice(1).map((layer, index) => ({
  target: layer.map(inApp),
  from: appLayers
    .slice(0, index + 1)
    .flat()
    .map(inApp),
  message: 'Imports run down the layers of mobile/src.',
}));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'dev/.data', 'mobile/{android,ios}']),
  js.configs.recommended,
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
    },
  },
  {
    settings: {
      'import/resolver': {
        typescript: { conditionNames: ['source', 'types', 'import', 'require', 'node', 'default'] },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      // The PDF viewer's page is generated as the app is bundled.
      'import/no-unresolved': ['error', { ignore: ['pdf-viewer\\.html$'] }],
    },
  },
  {
    files: [...source, '{dev,bench}/**/*.ts'],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: source,
    ignores: tests,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...upwardImports,
            { target: './domain', from: ['./backend', './mobile'] },
            { target: './backend', from: './mobile' },
            { target: './mobile', from: './backend' },
            {
              target: ['./domain', './backend', './mobile'],
              from: ['./dev', './test', './bench'],
              message: 'What ships must work with dev/, test/ and bench/ deleted.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/src/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'MemberExpression[object.name="Date"][property.name="now"]',
            'MemberExpression[object.name="Math"][property.name="random"]',
          ].join(', '),
          message: 'The domain has no clock or randomness of its own: take it as an argument.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**/*.js', 'mobile/{,pdf-viewer/}*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
);
