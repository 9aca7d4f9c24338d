/**
 * The name in the user's language where there is one, and beneath it the name on the sign or, for
 * an English reader of a Hangul-only name, how to say it.
 * @param {{ name: string, nameEn?: string, nameKo?: string, romanised?: string }} place
 * @param {'en'|'ko'} language
 * @returns {{ title: string, subtitle?: string }}
 */
export function placeNames({ name, nameEn, nameKo, romanised }, language) {
  const title = (language === 'ko' ? nameKo : nameEn) ?? name;
  if (title !== name) return { title, subtitle: name };
  return { title, subtitle: language === 'en' ? romanised : undefined };
}
