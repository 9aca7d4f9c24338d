import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, glow, gradients, radii, space, tint } from '../../styles/theme';
import { REELS, SHOWN, stripOf } from '../../utils/reels';
import Reel, { FACE_HEIGHT } from './Reel';

const BULBS_PER_REEL = 3;
const BULB = 6;
const RIM = 2;
const CASING = 2 * (RIM + BULB + 2 * space.sm);

/** The bulbs by a reel light up as it stops on the result. */
function Bulbs({ litReels }) {
  return (
    <View style={styles.bulbs}>
      {Array.from({ length: REELS.length * BULBS_PER_REEL }, (_, bulb) => (
        <View key={bulb} style={[styles.bulb, bulb < litReels * BULBS_PER_REEL && styles.lit]} />
      ))}
    </View>
  );
}

/**
 * The three reels in their cabinet, as tall as the screen has room for. Screen readers skip it,
 * since the result card says the same.
 * @param {object} props
 * @param {import('../../utils/rouletteCategories').FoodChoice[]} props.choices
 * @param {ReturnType<typeof import('../../hooks/useSpin').useSpin>} props.spin
 */
export default function SlotMachine({ choices, spin }) {
  const litReels = spin.winner ? spin.stopped : 0;
  return (
    <LinearGradient
      colors={gradients.line}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.rim}
    >
      <View aria-hidden style={styles.cabinet}>
        <Bulbs litReels={litReels} />
        <View style={styles.reels}>
          {REELS.map((_, index) => (
            <Reel
              key={index}
              index={index}
              strip={stripOf(choices, index, spin)}
              turn={spin.turn}
              isStill={spin.isStill}
              hasStopped={index < spin.stopped}
            />
          ))}
          <View style={[styles.line, litReels === REELS.length && styles.winningLine]} />
        </View>
        <Bulbs litReels={litReels} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  rim: {
    flexGrow: 1,
    minHeight: CASING + FACE_HEIGHT + 2 * space.sm,
    maxHeight: CASING + SHOWN * FACE_HEIGHT,
    padding: RIM,
    borderRadius: radii.sheet,
    boxShadow: glow,
  },
  cabinet: {
    flex: 1,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderRadius: radii.sheet - RIM,
  },
  bulbs: { flexDirection: 'row', justifyContent: 'space-around' },
  bulb: {
    width: BULB,
    height: BULB,
    backgroundColor: tint(colors.textAccent, 0.3),
    borderRadius: radii.round,
  },
  lit: { backgroundColor: colors.warning, boxShadow: `0 0 8px ${colors.warning}` },
  reels: { flex: 1, flexDirection: 'row', gap: 6 },
  line: {
    position: 'absolute',
    top: '50%',
    left: -space.xs,
    right: -space.xs,
    height: FACE_HEIGHT,
    marginTop: -FACE_HEIGHT / 2,
    borderColor: colors.accentBorder,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  winningLine: {
    backgroundColor: tint(colors.accent, 0.08),
    borderColor: colors.accent,
    boxShadow: glow,
  },
});
