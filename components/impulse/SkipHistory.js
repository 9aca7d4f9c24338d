import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSkipLog } from '../../hooks/useSkipLog';
import { colors, space } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import UrgeTallies from './UrgeTallies';
import WeekChart from './WeekChart';

function Figure({ name, value }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('impulse.skips.during', { period: name, count: value })}
      style={styles.figure}
    >
      <AppText variant="caption" color={colors.textSecondary} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="title">{value}</AppText>
    </View>
  );
}

/** What the user has skipped: this week, in all, by day and by urge. There is no streak. */
export default function SkipHistory() {
  const { t } = useTranslation();
  const { total, thisWeek, days, urges } = useSkipLog();
  return (
    <Card>
      <AppText role="heading" variant="row">
        {t('impulse.skips.title')}
      </AppText>
      {total === 0 ? (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('impulse.skips.none')}
        </AppText>
      ) : (
        <View style={styles.figures}>
          <Figure name={t('impulse.skips.thisWeek')} value={thisWeek} />
          <Figure name={t('impulse.skips.inAll')} value={total} />
        </View>
      )}
      <WeekChart days={days} />
      {total > 0 && <UrgeTallies urges={urges} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 28 },
  figure: { maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flexShrink: 1 },
});
