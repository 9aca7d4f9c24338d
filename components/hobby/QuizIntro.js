import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { categoryColors, colors, glow, space } from '../../styles/theme';
import AppText from '../AppText';
import EmojiBadge from '../EmojiBadge';

const UPPER = [
  { emoji: '🏕️', color: categoryColors.park, size: 52 },
  { emoji: '🎸', color: categoryColors.restaurant, size: 60 },
];
const LOWER = [
  { emoji: '🔭', color: categoryColors.shopping, size: 60 },
  { emoji: '🥐', color: categoryColors.cafe, size: 52 },
];

/** What the quiz is, under a cluster of hobbies. */
export default function QuizIntro() {
  const { t } = useTranslation();
  const [left, right] = [0, 1].map((side) => (
    <View key={side} style={styles.side}>
      <EmojiBadge {...UPPER[side]} />
      <EmojiBadge {...LOWER[side]} />
    </View>
  ));
  return (
    <View style={styles.intro}>
      <View style={styles.cluster}>
        {left}
        <EmojiBadge emoji="🎨" color={colors.accent} size={108} style={styles.middle} />
        {right}
      </View>
      <AppText role="heading" variant="title" maxScale={1.5} centered>
        {t('hobby.introTitle')}
      </AppText>
      <AppText color={colors.textSecondary} centered>
        {t('hobby.introHelp')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  cluster: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginBottom: space.lg,
  },
  side: { alignItems: 'center', gap: 28 },
  middle: { borderColor: colors.accentBorder, borderWidth: 1, boxShadow: glow },
});
