import { useLocales } from 'expo-localization';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { useSetting } from '../hooks/useStored';
import { resolveLanguage, translators } from '../services/i18n';
import { useSystemTextScale } from '../services/textScale';
import { TypeContext } from './TypeContext';

/** Gives the screens their language and text size, and follows changes to either at once. */
export default function LanguageProvider({ children }) {
  const [setting] = useSetting('language');
  const language = resolveLanguage(setting, useLocales());
  const textScale = useSystemTextScale();
  const type = useMemo(() => ({ language, textScale }), [language, textScale]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <I18nextProvider i18n={translators[language]}>
      <TypeContext value={type}>{children}</TypeContext>
    </I18nextProvider>
  );
}
