import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import Notice from '../Notice';

/** The fixed line that goes with drinks. For any other urge it draws nothing. */
export default function SafetyLine({ urge }) {
  const { t } = useTranslation();
  return urge === 'drinks' && <Notice icon={HeartPulse}>{t('impulse.drinksSafety')}</Notice>;
}
