import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors, gradients, radii, tint } from '../../styles/theme';
import { fullnessAt, RIDE_MS, RIDE_SECONDS } from '../../utils/breathing';
import AppText from '../AppText';

const LARGEST = 290;
const SHARE_OF_HEIGHT = 0.36;
const EMPTY_SCALE = 0.62;

/** A path for each second's tick, clockwise from the top of a circle of radius 100. */
const TICKS = Array.from({ length: RIDE_SECONDS }, (_, second) => {
  const angle = ((second + 1) / RIDE_SECONDS) * 2 * Math.PI;
  const point = (radius) =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  return `M${point(90)}L${point(98)}`;
});

/** Swells and shrinks on the UI thread, set right by each reading of the clock. */
function useBreath(elapsedMs) {
  const isStill = useReducedMotion();
  const clock = useSharedValue(elapsedMs);
  useEffect(() => {
    if (isStill) return;
    const rest = { duration: RIDE_MS - elapsedMs, easing: Easing.linear };
    clock.set(withSequence(withTiming(elapsedMs, { duration: 0 }), withTiming(RIDE_MS, rest)));
  }, [clock, elapsedMs, isStill]);
  return useAnimatedStyle(() => {
    const fullness = isStill ? 1 : fullnessAt(clock.get());
    return { transform: [{ scale: EMPTY_SCALE + (1 - EMPTY_SCALE) * fullness }] };
  });
}

/** Sixty ticks that light up one a second, around an orb to breathe along with. */
export default function BreathingRing({ elapsedMs, secondsLeft }) {
  const { t } = useTranslation();
  const size = Math.min(LARGEST, useWindowDimensions().height * SHARE_OF_HEIGHT);
  const breath = useBreath(elapsedMs);
  const lit = TICKS.slice(0, RIDE_SECONDS - secondsLeft);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('impulse.ride.secondsLeft', { count: secondsLeft })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={styles.ticks}>
        <Path d={TICKS.join('')} stroke={colors.cardBorder} strokeWidth={3} strokeLinecap="round" />
        <Path d={lit.join('')} stroke={gradients.logo[0]} strokeWidth={3} strokeLinecap="round" />
      </Svg>
      <Animated.View testID="breath" style={[styles.halo, breath]}>
        <LinearGradient
          colors={gradients.button}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.orb}
        />
      </Animated.View>
      <View>
        {secondsLeft > 0 ? (
          <AppText variant="display" maxScale={1.5}>
            {secondsLeft}
          </AppText>
        ) : (
          <Check size={44} color={colors.text} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  ticks: { position: 'absolute' },
  halo: {
    position: 'absolute',
    inset: '10%',
    backgroundColor: colors.accentFill,
    borderRadius: radii.round,
  },
  orb: {
    position: 'absolute',
    inset: '9%',
    borderRadius: radii.round,
    boxShadow: `0 0 36px ${tint(colors.accent, 0.55)}`,
  },
});
