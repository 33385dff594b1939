import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

/** Top floor first. A floor may import only from itself and from those after it. */
const FLOORS = {
  'frontend/src': ['navigation', 'screens', 'hooks', 'components', 'store', 'services', ['theme', 'config', 'utils']],
  'backend/src': [
    ['routes', 'middleware', 'websocket', 'jobs'],
    'services',
    'repository',
    ['database', 'gateways', 'config'],
  ],
  'domain/src': ['contract', 'schemas', 'rules'],
};

const zones = Object.entries(FLOORS).flatMap(([root, floors]) => {
  const paths = (names) => [names].flat(2).map((name) => `./${root}/${name}`);
  return floors.slice(1).map((floor, above) => ({ target: paths(floor), from: paths(floors.slice(0, above + 1)) }));
});

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'data', 'test-results', 'frontend/ios', 'frontend/android']),
  js.configs.recommended,
  ts.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['{domain,backend,frontend}/src/**/*.{ts,tsx}', 'frontend/{App.tsx,index.ts}', 'scripts/*.ts'],
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'frontend/tsconfig.json' })],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbid(['domain/src/**'], ['node:*', 'react*', '@campus/*'], 'The domain is pure.'),
  {
    files: ['frontend/src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...['react', 'zustand'].map((name) => ({ name, message: 'Services run with no UI. Use zustand/vanilla.' })),
      ],
    },
  },
  forbid(['frontend/src/components/**'], ['@tanstack/*', '@/services/api/*', '@/store/*'], 'Components take props.'),
  {
    files: ['**/*.config.js', 'frontend/plugins/*', 'frontend/test/native/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
