import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/useStored';
import { colors, space } from '../../styles/theme';
import { formatRadius } from '../../utils/distanceText';
import { SORTS } from '../../utils/ranking';
import AppText from '../AppText';
import Segmented from '../Segmented';

/** The live total, and the sort. */
export default function Summary({ nearby: { results, search, hasFailed } }) {
  const { t } = useTranslation();
  const [unit] = useSetting('unit');
  const [sort, setSort] = useSetting('sort');
  const total = results && { count: results.total, radius: formatRadius(search.radiusKm, unit) };
  return (
    <View style={styles.summary}>
      <AppText
        aria-live="polite"
        variant="caption"
        color={colors.textSecondary}
        style={styles.total}
      >
        {total && t(results.isPartial ? 'places.saved' : 'places.total', total)}
        {!total && !hasFailed && t('places.searching')}
      </AppText>
      <Segmented
        label={t('places.sort.title')}
        variant="small"
        options={SORTS.map((value) => ({ value, label: t(`places.sort.${value}`) }))}
        value={sort}
        onChange={setSort}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  total: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
