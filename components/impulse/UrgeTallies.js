import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space, urgeColors } from '../../styles/theme';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import { URGE_ICONS } from './urgeIcons';

/** A row for each urge that has been skipped. The icons' colours are the chart's key. */
export default function UrgeTallies({ urges }) {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {urges.map(({ urge, thisWeek, total }) => (
        <View key={urge} accessible role="listitem" style={styles.row}>
          <IconBadge icon={URGE_ICONS[urge]} color={urgeColors[urge]} size={36} />
          <View style={styles.words}>
            <AppText variant="label">{t(`impulse.urge.${urge}`)}</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {t('impulse.skips.ofUrge', { thisWeek, total })}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingTop: space.md, borderTopColor: colors.divider, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
