import { createInstance } from 'i18next';
import { LANGUAGES } from '../constants/choices';
import { STRINGS } from '../constants/locales';

/** One translator per language, so a change of language is just a change of instance. */
export const translators = Object.fromEntries(
  LANGUAGES.map((language) => {
    const translator = createInstance();
    translator.init({
      lng: language,
      fallbackLng: false,
      resources: { [language]: { translation: STRINGS[language] } },
      initAsync: false,
      // React draws text, never markup.
      interpolation: { escapeValue: false },
    });
    return [language, translator];
  }),
);

/**
 * @param {'system'|'en'|'ko'} setting
 * @param {{ languageCode: string | null }[]} locales The device's, most preferred first.
 */
export function resolveLanguage(setting, locales) {
  if (setting !== 'system') return setting;
  const preferred = locales.map((locale) => locale.languageCode);
  return preferred.find((code) => LANGUAGES.includes(code)) ?? 'en';
}
