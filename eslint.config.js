import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**', '**/*.config.*', '.*.js'];

// TypeScript, Node and browsers all accept these, so nothing else would notice before a phone does.
const notOnPhones = { message: 'Phones run this code too, and this cannot be relied on there.' };
const BROWSER_GLOBALS =
  'window document navigator location history localStorage sessionStorage indexedDB crypto alert confirm';
const UNSAFE_ON_PHONES = [
  'MemberExpression[object.name="Intl"][property.name!=/^(DateTimeFormat|NumberFormat|Collator)$/]',
  'MemberExpression[property.name=/^(toSorted|formatToParts|formatRange)$/]',
  'Literal[regex.flags=/v/]',
  'Property[key.name=/^(position|display)$/][value.value=/^(fixed|sticky|grid|block|inline)/]',
  'JSXOpeningElement[name.name=/^([a-z]|Modal$)/]',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', '.data', 'test-results']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: tests,
    extends: [ts.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{core/src,app/src,app/adapters/common,app/adapters/phone,dev/app}/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.web.ts', '**/leaflet-map.tsx', '**/ui/layer.tsx'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.split(' ').map((name) => ({ name, ...notOnPhones })),
      ],
      'no-restricted-syntax': [
        'error',
        ...UNSAFE_ON_PHONES.map((selector) => ({ selector, ...notOnPhones })),
      ],
    },
  },
);
