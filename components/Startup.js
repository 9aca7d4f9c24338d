import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../services/toast';
import { FONT_FILES } from '../styles/fonts';
import Button from './Button';
import Trouble from './Trouble';

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until fonts and stored data are in, and reports storage trouble. */
export default function Startup({ children }) {
  const { t } = useTranslation();
  const { store } = useServices();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [loaded, setLoaded] = useState(null);
  // System fonts are better than no app.
  const isReady = loaded !== null && (hasFonts || Boolean(fontError));

  useEffect(() => {
    store.load().then(setLoaded);
  }, [store]);

  useEffect(() => store.onSaveFailure(() => showToast(t('trouble.saveFailed'))), [store, t]);

  const announceSetAside = useEffectEvent(() => showToast(t('trouble.setAside')));
  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    if (loaded.hasSetAside) announceSetAside();
  }, [isReady, loaded]);

  if (!isReady) return null;
  if (loaded.isComplete) return children;
  return (
    <Trouble title={t('trouble.unreadTitle')} help={t('trouble.unreadHelp')}>
      <Button title={t('common.retry')} onPress={() => store.load().then(setLoaded)} />
      <Button
        title={t('trouble.carryOn')}
        kind="secondary"
        onPress={() => setLoaded({ isComplete: true })}
      />
    </Trouble>
  );
}
