import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { categoryColors, colors, space } from '../../styles/theme';
import AppText from '../AppText';
import EmojiBadge from '../EmojiBadge';

const COLORS = { eat: categoryColors.restaurant, go: categoryColors.sight, do: colors.textAccent };

/** One stop on the plan's timeline. */
export default function PlanStep({ step: { kind, label, emoji }, isLast }) {
  const { t } = useTranslation();
  return (
    <View role="listitem" accessible style={styles.step}>
      <View style={styles.rail}>
        <EmojiBadge emoji={emoji} color={COLORS[kind]} size={52} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.words}>
        <AppText variant="label" color={COLORS[kind]}>
          {t(`plan.step.${kind}`)}
        </AppText>
        <AppText variant="section" maxScale={1.5}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.lg },
  rail: { alignItems: 'center' },
  line: { flexGrow: 1, width: 2, minHeight: space.gutter, backgroundColor: colors.cardBorder },
  words: { flex: 1, paddingTop: space.xs, paddingBottom: space.md },
});
