import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { usePurchase } from '../../hooks/usePurchase';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import StandInNotice from '../StandInNotice';
import RedeemSheet from './RedeemSheet';
import Section from './Section';

const STATUS_COLORS = {
  free: colors.textAccent,
  pending: colors.warning,
  supporter: colors.success,
};

export default function PurchaseSection() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { isSupporter, isPending, isBusy, buyLabel, buy, restore, redeem } = usePurchase();
  const status = (isSupporter && 'supporter') || (isPending && 'pending') || 'free';
  const secondary = { kind: 'secondary', disabled: isBusy };
  return (
    <Section icon={Coffee} title={t('settings.coffee.title')}>
      <AppText aria-live="polite" variant="label" color={STATUS_COLORS[status]}>
        {t(`settings.coffee.${status}.status`)}
      </AppText>
      <AppText color={colors.textSecondary}>{t(`settings.coffee.${status}.help`)}</AppText>
      {!isSupporter && (
        <>
          <Button title={buyLabel} disabled={isBusy} onPress={buy} />
          <Button title={t('settings.coffee.restore')} onPress={restore} {...secondary} />
          <Button title={t('settings.coffee.redeem')} onPress={redeem} {...secondary} />
        </>
      )}
      <StandInNotice />
      {billing.redemption && <RedeemSheet redemption={billing.redemption} />}
    </Section>
  );
}
