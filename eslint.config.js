const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

// Each screen's folder is listed on its own, so that none imports another.
const screenFolders = readdirSync(`${__dirname}/src/screens`).map((name) => `src/screens/${name}`);
const screensMayImport = [
  'src/core',
  'src/faces',
  'src/words',
  'src/services',
  'src/state',
  'src/hooks',
  'src/ui',
  'assets',
];

// What each folder may import, besides itself. Tests may import anything.
const mayImport = {
  'src/core': [],
  'src/faces': ['src/core'],
  'src/locales': ['src/core'],
  'src/words': ['src/core', 'src/locales'],
  'src/surfaces': ['src/core', 'src/faces', 'src/words', 'src/locales'],
  'src/services': ['src/core', 'src/surfaces', 'src/words'],
  'src/device': ['src/core', 'src/surfaces', 'src/words', 'src/services', 'modules', 'assets'],
  'src/state': ['src/core', 'src/surfaces', 'src/words', 'src/locales', 'src/services'],
  'src/hooks': ['src/core', 'src/words', 'src/services', 'src/state'],
  'src/ui': ['src/core', 'src/faces', 'src/words', 'src/state', 'src/hooks', 'assets'],
  ...Object.fromEntries(screenFolders.map((folder) => [folder, screensMayImport])),
  'src/app': ['src/screens'],
  'src/root.tsx': ['src/state'],
  'src/android-commands.ts': ['src/core', 'src/surfaces', 'src/state'],
  'src/main.tsx': ['src/device', 'src/state', 'src/root.tsx', 'src/android-commands.ts'],
  viewer: ['src/core', 'src/faces', 'assets'],
  server: ['src/core'],
};

const zones = [
  ...Object.entries(mayImport).map(([target, allowed]) => ({
    target,
    from: '.',
    except: [target, ...allowed, 'node_modules'],
  })),
  { target: ['src', 'scripts'], from: 'dev' },
];

/** Keeps the phone out of these folders: they have only the packages named, and no clock. */
function withoutPhone(files, packages) {
  const otherPackages = {
    regex: `^(?!\\.|@/|(${packages.join('|')})(/|$))`,
    message: `This folder may use only ${packages.join(', ')}.`,
  };
  return {
    files: [files],
    rules: {
      'no-restricted-imports': ['error', { patterns: [otherPackages] }],
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Take `now` as an argument, or ask the clock service.',
        },
      ],
    },
  };
}

module.exports = defineConfig(
  globalIgnores(['**/dist', 'ios', 'android', '**/.expo', '**/locales/*/*.ts', '**/expo-env.d.ts']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'ExportAllDeclaration', message: 'Import from the file itself: no barrels.' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  withoutPhone('src/{core,faces}/**', ['zod/mini']),
  withoutPhone('src/{words,surfaces}/**', ['zod/mini', '@lingui/core']),
  withoutPhone('src/{services,state}/**', [
    'zod/mini',
    '@lingui/core',
    'intl-pluralrules',
    'tinybase/store',
    'tinybase/ui-react',
    'react',
  ]),
  {
    files: ['**/*.{test,bench}.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'import/no-restricted-paths': 'off',
      'no-restricted-imports': 'off',
      'no-restricted-properties': 'off',
    },
  },
);
