import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** A module imports only from the layers after its own. Entries of one layer are independent. */
const SOURCE_LAYERS = [
  ['App.tsx'],
  ['Navigation'],
  ['0-Auth', '1-Home', '2-Contacts', '3-Events', '4-Tasks', '5-Payments', '6-More'],
  ['Components'],
  ['State'],
  ['Sync'],
  ['Storage'],
  ['route-params.ts'],
  ['payment-route-params.ts'],
  ['Api'],
  ['Services'],
  ['Formatting'],
  ['theme.ts'],
].map(layer => layer.map(name => `src/${name}`));

const layerZones = SOURCE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map(target => ({
    target,
    from: SOURCE_LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter(path => path !== target),
    message: 'A module imports only from the layers after its own in SOURCE_LAYERS.',
  })),
).filter(zone => zone.from.length > 0);

const boundaryZones = [
  {
    target: 'src/Components',
    from: ['src/State', 'src/Sync'],
    message: 'Shared components take props and do not use the store.',
  },
  {
    target: ['src', 'index.js'],
    from: ['dev', 'tests', 'benchmark', 'server'],
    message: 'Production code imports only from src/.',
  },
];

const HERMES_MESSAGE = 'Neither Hermes nor React Native implements it.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'structuredClone',
      'TextDecoder',
      'FinalizationRegistry',
      'Iterator',
      'Buffer',
      'document',
      'localStorage',
    ].map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'throwIfAborted' },
      { property: 'toSorted' },
      { object: 'AbortSignal' },
      { object: 'URL', property: 'canParse' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'crypto', property: 'randomUUID' },
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'Locale' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
};

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'server',
    'src/Api/generated',
    '**/build',
    'coverage',
    'vendor',
  ]),
  {
    extends: [js.configs.recommended],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    // The two entry points contain JSX, which ESLint's own parser does not count as a use.
    files: ['index.js', 'dev/index.js'],
    languageOptions: { parser: typescript.parser },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['{src,dev,benchmark,scripts}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // `async` without `await` is how a synchronous stand-in implements a promise interface.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      ...hermesRules,
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='date-fns']",
          message: 'Metro does not tree-shake. Import from date-fns/<function>.',
        },
      ],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...layerZones, ...boundaryZones] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: ['src/Services/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^\\..*/native/', message: 'Only an entry point imports Services/native.' },
          ],
        },
      ],
    },
  },
);
