import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DAILY_LIMITS } from '../constants/choices';
import { useAllowance } from '../hooks/useAllowance';
import { usePurchase } from '../hooks/usePurchase';
import { useRewardedAd } from '../hooks/useRewardedAd';
import { colors } from '../styles/theme';
import AppText from './AppText';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';
import StandInNotice from './StandInNotice';

/**
 * Explains a daily limit and offers the ways past it. It closes by itself once there is a use to
 * spend, whether from an ad, a purchase or midnight. Its children are further, free, ways out.
 * @param {{ feature: 'roulette'|'impulse'|'hobby', onClose: () => void }} props
 */
export default function LimitSheet({ feature, onClose, children }) {
  const { t } = useTranslation();
  const { left } = useAllowance(feature);
  const ad = useRewardedAd(feature);
  const purchase = usePurchase();
  const isBusy = ad.isBusy || purchase.isBusy;

  useEffect(() => {
    if (left > 0) onClose();
  }, [left, onClose]);

  return (
    <Sheet title={t(`limit.${feature}.title`)} onClose={onClose}>
      <AppText color={colors.textSecondary}>
        {t(`limit.${feature}.explain`, { limit: DAILY_LIMITS[feature] })}
      </AppText>
      {children}
      <Button title={t('limit.watchAd')} icon={Play} disabled={isBusy} onPress={ad.watch} />
      <Button
        title={purchase.buyLabel}
        icon={Coffee}
        kind="secondary"
        disabled={isBusy}
        onPress={purchase.buy}
      />
      {purchase.isPending && <Notice color={colors.warning}>{t('purchase.pending')}</Notice>}
      <StandInNotice />
    </Sheet>
  );
}
