import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space, urgeColors } from '../../styles/theme';
import AppText from '../AppText';

const TALLEST = 56;
// A lone skip is a small block, not a full bar.
const LEAST_SCALE = 3;
const MAX_TEXT_SCALE = 1.2;

/** A bar for each of the last seven days, stacked in the urges' colours. Today is the last. */
export default function WeekChart({ days }) {
  const { t } = useTranslation();
  const step = TALLEST / Math.max(LEAST_SCALE, ...days.map(({ count }) => count));
  return (
    <View style={styles.chart}>
      {days.map((day) => {
        const isToday = day === days.at(-1);
        const name = isToday ? t('impulse.skips.today') : t(`impulse.weekday.${day.weekday}`);
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={t('impulse.skips.during', { period: name, count: day.count })}
            style={styles.day}
          >
            {day.count > 0 && (
              <AppText variant="small" maxScale={MAX_TEXT_SCALE}>
                {day.count}
              </AppText>
            )}
            <View style={styles.bar}>
              {day.urges.map(({ urge, count }) => (
                <View
                  key={urge}
                  style={{ height: count * step, backgroundColor: urgeColors[urge] }}
                />
              ))}
            </View>
            <AppText
              variant="small"
              maxScale={MAX_TEXT_SCALE}
              color={isToday ? colors.text : colors.textSecondary}
            >
              {t(`impulse.weekdayShort.${day.weekday}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  bar: {
    width: 22,
    minHeight: 4,
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    backgroundColor: colors.hairline,
    borderRadius: 6,
  },
});
