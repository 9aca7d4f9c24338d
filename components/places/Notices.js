import LocateOff from 'lucide-react-native/icons/locate-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSetting } from '../../hooks/useStored';
import { colors, space } from '../../styles/theme';
import { formatDistance } from '../../utils/distanceText';
import Notice from '../Notice';

// A fix that may be off by more than this share of the radius changes which places are in it.
const ROUGH_SHARE = 0.25;

/** What the user should know before trusting the rows below. */
export default function Notices({ nearby: { results, search, hasFailed }, accuracyM }) {
  const { t } = useTranslation();
  const [unit] = useSetting('unit');
  const isOffline = useIsOffline();
  const isFromCache = hasFailed && results?.total > 0;
  const isRough = search && accuracyM > search.radiusKm * 1000 * ROUGH_SHARE;
  if (!isOffline && !isFromCache && !isRough) return null;
  return (
    <View style={styles.notices}>
      {(isOffline || isFromCache) && (
        <Notice icon={WifiOff} color={colors.warning}>
          {isFromCache ? t('places.offlineSaved') : t('places.offline')}
        </Notice>
      )}
      {isRough && (
        <Notice icon={LocateOff} color={colors.warning}>
          {t('places.approximate', { distance: formatDistance(accuracyM, unit) })}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, marginBottom: space.sm },
});
