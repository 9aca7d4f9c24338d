import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../context/TypeContext';
import { openInMaps } from '../services/mapsApps';
import { showToast } from '../services/toast';
import { placeNames } from '../utils/placeNames';
import { useSetting } from './useStored';

/** @returns {(place: object) => void} Opens a place in the user's maps app. */
export function useOpenPlace() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [app] = useSetting('mapsApp');
  const isOpening = useRef(false);

  return useCallback(
    (place) => {
      if (isOpening.current) return;
      isOpening.current = true;
      openInMaps({ ...place, name: placeNames(place, language).title }, app, (reason) =>
        showToast(t(`maps.${reason}.${app}`)),
      )
        .catch(() => showToast(t('maps.none')))
        .finally(() => {
          isOpening.current = false;
        });
    },
    [app, language, t],
  );
}
