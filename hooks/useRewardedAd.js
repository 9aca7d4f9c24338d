import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../services/toast';
import { withBonus } from '../utils/allowance';
import { localDay } from '../utils/calendar';
import { useExclusive } from './useExclusive';

/** `watch` resolves to whether the ad earned one more use of the feature. */
export function useRewardedAd(feature) {
  const { t } = useTranslation();
  const { ads, store } = useServices();
  const [isBusy, run] = useExclusive();

  const watch = () =>
    run(async () => {
      const { rewarded } = await ads.showRewarded().catch(() => ({ rewarded: false }));
      if (rewarded) store.set('usage', (usage) => withBonus(usage, feature, localDay(new Date())));
      showToast(rewarded ? t(`limit.${feature}.earned`) : t('limit.adFailed'));
      return rewarded;
    });

  return { isBusy, watch };
}
