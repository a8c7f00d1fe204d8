const { formatter } = require('@lingui/format-po');

// Three catalogues, so that the viewer and the iOS rules script carry only the words they show.
module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'es', 'es-419', 'de', 'fr', 'zh-Hans'],
  fallbackLocales: false,
  format: formatter({ lineNumbers: false }),
  compileNamespace: 'ts',
  catalogs: [
    {
      path: '<rootDir>/src/locales/{locale}/screens',
      include: [
        '<rootDir>/src/screens',
        '<rootDir>/src/ui',
        '<rootDir>/src/hooks',
        '<rootDir>/src/android-commands.ts',
      ],
    },
    {
      path: '<rootDir>/src/locales/{locale}/timer',
      include: ['<rootDir>/src/words', '<rootDir>/src/surfaces'],
    },
    { path: '<rootDir>/viewer/locales/{locale}/viewer', include: ['<rootDir>/viewer'] },
  ],
};
