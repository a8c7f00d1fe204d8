export const LOCALES = ['en', 'es', 'es-419', 'de', 'fr', 'zh-Hans'] as const;
export type Locale = (typeof LOCALES)[number];

/** Spain with Ceuta, Melilla and the Canaries, Equatorial Guinea, and the Philippines. */
const REGIONS_OF_EUROPEAN_SPANISH = ['es', 'ea', 'ic', 'gq', 'ph'];

/** The first of a person's languages, given as BCP 47 tags, that the app has. */
export function chooseLocale(languageTags: readonly string[]): Locale {
  return languageTags.map(localeOf).find((locale) => locale !== undefined) ?? 'en';
}

function localeOf(languageTag: string): Locale | undefined {
  const [language, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  const region = subtags.find((subtag) => /^([a-z]{2}|\d{3})$/.test(subtag));
  if (language === 'zh') return 'zh-Hans';
  if (language === 'es' && region && !REGIONS_OF_EUROPEAN_SPANISH.includes(region)) return 'es-419';
  return LOCALES.find((locale) => locale === language);
}
