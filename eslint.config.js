import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const PHONE_FILES = ['apps/mobile/**/*.{ts,tsx}', 'packages/**/*.ts'];
const MOBILE_SOURCE = 'apps/mobile/src';

/** Each feature reaches the others only through their index.ts. */
function createFeatureZones(featuresDirectory) {
  const featureNames = readdirSync(new URL(featuresDirectory, import.meta.url));
  return featureNames.map((name) => ({
    target: `${featuresDirectory}/${name}`,
    from: featuresDirectory,
    except: [name, ...featureNames.map((otherName) => `${otherName}/index.ts`)],
    message: 'Import another feature through its index.ts.',
  }));
}

const IMPORT_ZONES = [
  {
    target: ['apps', 'packages'],
    from: ['dev', 'e2e', 'bench'],
    message: 'Production code imports no development code.',
  },
  {
    target: ['apps', 'packages'],
    from: ['{apps,packages}/*/test/**', '{apps,packages}/**/*.test.*'],
    message: 'Production code imports no test file.',
  },
  { target: 'packages', from: 'apps', message: 'Packages import no app.' },
  {
    target: 'packages/domain',
    from: ['packages/api', 'packages/catalog'],
    message: 'The domain imports no other package.',
  },
  { target: 'apps/mobile', from: 'apps/server', message: 'The apps share code through packages.' },
  { target: 'apps/server', from: 'apps/mobile', message: 'The apps share code through packages.' },
  {
    target: readdirSync(new URL(MOBILE_SOURCE, import.meta.url))
      .filter((name) => name !== 'native')
      .map((name) => `${MOBILE_SOURCE}/${name}`),
    from: `${MOBILE_SOURCE}/native`,
    message: 'Only index.tsx imports native implementations; use useServices().',
  },
  {
    target: ['ui', 'services', 'store'].map((name) => `${MOBILE_SOURCE}/${name}`),
    from: `${MOBILE_SOURCE}/features`,
    message: 'Shared layers import no feature.',
  },
  {
    target: `${MOBILE_SOURCE}/ui`,
    from: [`${MOBILE_SOURCE}/services`, `${MOBILE_SOURCE}/store`],
    message: 'The design system holds no app state.',
  },
  ...createFeatureZones(`${MOBILE_SOURCE}/features`),
  ...createFeatureZones('apps/server/src/features'),
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({
    object: 'Intl',
    property,
  })),
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/ios/', 'apps/mobile/android/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      // These parse every dependency, and the compiler reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/export': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'Buffer',
        'crypto',
        'Temporal',
        'WebAssembly',
        '__DEV__',
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
        { selector: 'Literal[regex.pattern=/\\(\\?[ims-]+:/]', message: 'Hermes lacks regex modifiers.' },
      ],
      'no-restricted-imports': 'off',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'date-fns',
              message: 'Import each function from date-fns/<name>; the index loads them all.',
            },
            {
              name: 'date-fns/intlFormatDistance',
              message: 'It needs Intl.RelativeTimeFormat, which Hermes lacks.',
            },
            {
              name: 'phosphor-react-native',
              allowTypeImports: true,
              message: 'Import each icon from src/icons/<Name>.',
            },
          ],
          patterns: [{ group: ['node:*'], message: 'This code runs on the phone.' }],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'Await fc.assert, or the test ends before the property has run.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
);
