import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../services/toast';
import { useIsSupporter } from './usePurchase';

const SEARCHES_PER_AD = 5;
const counted = new WeakSet();

/**
 * Shows an interstitial on every fifth search. Typing and cache hits are not searches,
 * and an ad that falls due behind another screen, or as the user walks, waits for the next search.
 * @param {{ search: object } | undefined} answer From `useNearby`.
 * @param {boolean} isTyped Whether the keyword came from the keyboard.
 */
export function useSearchAds(answer, isTyped) {
  const { t } = useTranslation();
  const { ads, store } = useServices();
  const isSupporter = useIsSupporter();
  const isFocused = useIsFocused();
  const lastSearch = useRef(null);

  const onAnswer = useEffectEvent(() => {
    const changed = (field) =>
      lastSearch.current !== null &&
      String(answer.search[field]) !== String(lastSearch.current[field]);
    const isTyping = isTyped && changed('keyword');
    const hasOnlyMoved =
      ['lat', 'lng'].some(changed) && !['radiusKm', 'categories', 'keyword'].some(changed);
    const isCacheHit = counted.has(answer);
    lastSearch.current = answer.search;
    counted.add(answer);
    if (isTyping || isCacheHit || isSupporter) return;

    const searches = store.get('searchesSinceAd') + 1;
    const isDue = searches >= SEARCHES_PER_AD && isFocused && !hasOnlyMoved;
    store.set('searchesSinceAd', isDue ? 0 : searches);
    if (!isDue) return;
    if (ads.isStandIn) showToast(t('places.standInAd'));
    // An ad that fails to load costs the user nothing.
    ads.showInterstitial().catch(() => {});
  });

  useEffect(() => {
    if (answer) onAnswer();
  }, [answer]);
}
