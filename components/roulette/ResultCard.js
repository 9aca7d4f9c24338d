import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, space } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';

const BADGE = 60;

/**
 * What the reels picked, or an invitation until they have.
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/useSpin').useSpin>} props.spin
 * @param {number} props.choiceCount
 * @param {(label: string) => void} props.onFind
 */
export default function ResultCard({ spin, choiceCount, onFind }) {
  const { t } = useTranslation();
  const result = spin.isSpinning ? null : spin.winner;
  return (
    <Card role="status" style={[styles.card, result && styles.won]}>
      {result ? (
        <>
          <View style={styles.result}>
            <View aria-hidden style={styles.badge}>
              <Text allowFontScaling={false} style={styles.emoji}>
                {result.emoji}
              </Text>
            </View>
            <View style={styles.words}>
              <AppText variant="caption" maxScale={1.5} color={colors.textAccent}>
                {spin.turn > 0 ? t('roulette.picked') : t('roulette.pickedEarlier')}
              </AppText>
              <AppText role="heading" variant="title" maxScale={1.1}>
                {result.label}
              </AppText>
            </View>
          </View>
          <Button
            title={t('roulette.findNearby')}
            icon={MapPin}
            kind="secondary"
            onPress={() => onFind(result.label)}
          />
        </>
      ) : (
        <View style={styles.invitation}>
          <AppText variant="title" maxScale={1.1} centered>
            {spin.isSpinning ? t('roulette.spinning') : t('roulette.ready')}
          </AppText>
          <AppText maxScale={1.5} color={colors.textSecondary} centered>
            {t('roulette.onReels', { count: choiceCount })}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall with a result as without, so that the reels above keep their size.
  card: { minHeight: 154, justifyContent: 'center' },
  won: { borderColor: colors.accentBorder },
  result: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  badge: {
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
    borderRadius: radii.round,
  },
  emoji: { fontSize: 32, color: colors.text },
  words: { flex: 1 },
  invitation: { gap: space.xs },
});
