import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../services/toast';
import { localDay } from '../utils/calendar';
import { summariseSkips, withSkip } from '../utils/skipLog';

/** The two ways to close a check. Both lead back to the tab, and only a skip is recorded. */
export function useVerdict(urge) {
  const { t } = useTranslation();
  const { store } = useServices();
  const navigation = useNavigation();

  // The first tap takes the focus away, so a second one does nothing.
  const closing = (settle) => () => {
    if (!navigation.isFocused()) return;
    showToast(settle());
    navigation.popTo('Impulse');
  };

  function recordSkip() {
    const today = localDay(new Date());
    store.set('skips', (log) => withSkip(log, urge, today));
    const { thisWeek } = summariseSkips(store.get('skips'), today);
    return t('impulse.verdict.skipped', { count: thisWeek });
  }

  return { skip: closing(recordSkip), goAhead: closing(() => t('impulse.verdict.wentAhead')) };
}
