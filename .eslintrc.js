const fs = require('node:fs');
const path = require('node:path');

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));

const sharedDirectories = [
  'components',
  'constants',
  'hooks',
  'i18n',
  'platform',
  'services',
  'store',
  'utils',
].map(name => `./src/${name}`);

const importZones = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './e2e'],
    message: 'The app must not import development code.',
  },
  {
    target: sharedDirectories,
    from: './src/features',
    message: 'Shared code must not import a feature.',
  },
  {
    target: ['./src/features', './src/components', './src/hooks', './src/navigation'],
    from: './src/platform/native',
    message: 'Get native capabilities from useDependencies().',
  },
  ...featureNames.map(name => ({
    target: [
      './src/app',
      './src/navigation',
      ...featureNames.filter(other => other !== name).map(other => `./src/features/${other}`),
    ],
    from: `./src/features/${name}`,
    except: ['./index.ts'],
    message: `Import the ${name} feature through its index.ts.`,
  })),
];

const browserAndNodeGlobals = [
  'Buffer',
  'TextDecoder',
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'structuredClone',
  'window',
].map(name => ({ name, message: 'src/ runs on Hermes, which does not provide this API.' }));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'server/', 'vendor/', '*.gen.ts'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'react-hooks/exhaustive-deps': 'error',
    'react-hooks/rules-of-hooks': 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['index.js', 'src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
        'no-restricted-globals': ['error', ...browserAndNodeGlobals],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              ...['lucide-react-native', 'date-fns', 'date-fns/locale'].map(name => ({
                name,
                allowTypeImports: true,
                message:
                  'Metro bundles the whole package; import the single module by its subpath.',
              })),
              ...['zod', 'zod/mini', 'zod/v4'].map(name => ({
                name,
                message: 'Import zod/v3; this entry point adds 0.4 MB of Hermes bytecode.',
              })),
            ],
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'JSXText[value=/[A-Za-z가-힣]/]',
            message: 'Translate user-visible text with t().',
          },
          {
            selector:
              'JSXAttribute[name.name=/^(accessibilityLabel|accessibilityHint|label|title)$/] > Literal[value=/[A-Za-z가-힣]/]',
            message: 'Translate user-visible text with t().',
          },
          {
            selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
            message: 'src/ targets phones only; pass a stand-in from dev/ instead.',
          },
        ],
      },
      plugins: ['@typescript-eslint'],
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
  ],
};
