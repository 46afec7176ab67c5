const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language of the device's preferences, or English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  const [language = 'en'] = languageCodes.flatMap((code) =>
    LANGUAGES.filter((supported) => supported === code),
  );
  return language;
}
