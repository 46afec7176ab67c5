import { createInstance } from 'i18next';

import { de } from './de';
import { en } from './en';
import { createDateFormatters, createNumberFormatters } from './formatting';
import type { Language } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof de };
  }
}

/** Creates the texts and formatters of one language. */
export function createLocale(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { de: { translation: de }, en: { translation: en } },
    initAsync: false,
    // Views need no escaping, and `formats/html.ts` escapes what goes into HTML.
    interpolation: { escapeValue: false },
  });
  return {
    language,
    t: i18n.t,
    ...createNumberFormatters(language),
    ...createDateFormatters(language),
  };
}

export type Locale = ReturnType<typeof createLocale>;
