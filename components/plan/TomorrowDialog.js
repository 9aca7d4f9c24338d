import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';
import { DAILY_LIMITS } from '../../constants/choices';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';

/** What the logo reveals once the day's plans are used up. Nothing lifts this limit. */
export default function TomorrowDialog({ onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('plan.tomorrowTitle')} icon={MoonStar} onClose={onClose}>
      <AppText color={colors.textSecondary} centered>
        {t('plan.tomorrowHelp', { limit: DAILY_LIMITS.course })}
      </AppText>
      <Button title={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
