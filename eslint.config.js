const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const tests = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', '.cache', 'ios', 'android', 'test-results', 'expo-env.d.ts']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      // These parse every imported package, to find what tsc and dependency-cruiser already do.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,scripts,bench,plugins,eval}/**/*.{ts,tsx}', '*.ts'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // What people write in the journal must never reach a log.
    files: ['src/**'],
    ignores: tests,
    rules: { 'no-console': 'error' },
  },
  {
    // A browser and Jest both let this pass.
    files: ['src/**/*.tsx'],
    ignores: ['**/*.web.tsx', ...tests],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          `JSXText[value=/\\S/]`,
          'JSXExpressionContainer > :matches(Literal[value=type(string)], TemplateLiteral)',
        ].map((text) => ({
          selector: `JSXElement:not([openingElement.name.name=/(Text|Span|Label)$/]) > ${text}`,
          message: 'A phone refuses text that is outside a Text.',
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/components/**', ...tests],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Text'],
              message: 'Use Text from @/components, which carries the theme.',
            },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Alert does nothing in a browser. Use the dialog in @/components.',
            },
          ],
        },
      ],
    },
  },
]);
