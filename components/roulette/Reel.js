import { LinearGradient } from 'expo-linear-gradient';
import { memo, useDeferredValue, useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, space, tint } from '../../styles/theme';
import { LOOP, REELS, SHOWN } from '../../utils/reels';
import AppText from '../AppText';

export const FACE_HEIGHT = 92;

// A reel runs this fraction of a face too far, then drops back onto the line.
const OVERRUN = 0.2;
const SETTLE_MS = 180;
const SHADE = [tint(colors.dialog, 0.95), tint(colors.dialog, 0.35)];

const Face = memo(function Face({ emoji, label }) {
  return (
    <View style={styles.face}>
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
      <AppText variant="small" maxScale={1} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
});

/**
 * One window of the slot machine. It rolls whenever `turn` goes up.
 * @param {object} props
 * @param {number} props.index Its place from the left.
 * @param {import('../../utils/rouletteCategories').FoodChoice[]} props.strip
 * @param {number} props.turn
 * @param {boolean} props.isStill Reduced motion: it is covered instead, until it has stopped.
 * @param {boolean} props.hasStopped
 */
export default function Reel({ index, strip, turn, isStill, hasStopped }) {
  const { stopMs, travel } = REELS[index];
  // The faces out of sight are drawn after the screen has opened.
  const drawn = useDeferredValue(strip.length, SHOWN);
  const passed = useSharedValue(0);
  const roll = useAnimatedStyle(() => {
    const topFace = LOOP - (passed.get() % LOOP || LOOP);
    return { transform: [{ translateY: -topFace * FACE_HEIGHT }] };
  });

  useEffect(() => {
    const end = turn * travel;
    if (turn === 0 || isStill) return passed.set(end);
    const run = { duration: stopMs - SETTLE_MS, easing: Easing.bezier(0.25, 0.1, 0.4, 1) };
    passed.set(
      withSequence(withTiming(end + OVERRUN, run), withTiming(end, { duration: SETTLE_MS })),
    );
  }, [isStill, passed, stopMs, travel, turn]);

  return (
    <View style={styles.window}>
      <Animated.View testID="reel" style={[styles.strip, roll]}>
        {strip.slice(0, drawn).map(({ emoji, label }, place) => (
          <Face key={place} emoji={emoji} label={label} />
        ))}
      </Animated.View>
      <LinearGradient colors={SHADE} style={styles.shade} />
      <View style={styles.line} />
      <LinearGradient colors={[...SHADE].reverse()} style={styles.shade} />
      {isStill && !hasStopped && (
        <View style={styles.cover}>
          <AppText variant="display" maxScale={1} color={colors.textAccent}>
            ?
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.dialog,
    borderRadius: radii.control,
  },
  strip: {
    position: 'absolute',
    top: '50%',
    left: 0,
    right: 0,
    marginTop: (-SHOWN * FACE_HEIGHT) / 2,
  },
  face: {
    height: FACE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
  },
  emoji: { fontSize: 40, lineHeight: 52, color: colors.text },
  shade: { flex: 1 },
  line: { height: FACE_HEIGHT },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dialog,
  },
});
