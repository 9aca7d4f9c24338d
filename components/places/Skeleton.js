import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../styles/theme';

const WIDTHS = ['62%', '48%', '70%', '40%', '56%', '66%'];

/** Grey rows in the shape of the ones to come. */
export default function Skeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('places.searching')}>
      {WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.meta]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: 12,
  },
  circle: { width: 40, height: 40, backgroundColor: colors.hairline, borderRadius: radii.round },
  lines: { flex: 1, justifyContent: 'center', gap: space.sm },
  line: { height: 14, backgroundColor: colors.hairline, borderRadius: radii.round },
  meta: { width: '30%', height: 10 },
});
