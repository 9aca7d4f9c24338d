import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTextScale } from '../../context/TypeContext';
import { useSetting } from '../../hooks/useStored';
import { haptics } from '../../services/haptics';
import { colors, glow, gradients, radii, space, TARGET } from '../../styles/theme';
import { formatRadius } from '../../utils/distanceText';
import { clampRadius, MAX_RADIUS_KM, MIN_RADIUS_KM } from '../../utils/radius';
import AppText from '../AppText';

const THUMB = 24;
const STEPS = MAX_RADIUS_KM - MIN_RADIUS_KM;
const LABEL_WIDTH = 56;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// By screen reader action, and by key.
const NUDGES = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: STEPS,
  Home: -STEPS,
};

export default function RadiusSlider({ km, onDrag, onRelease }) {
  const { t } = useTranslation();
  const [unit] = useSetting('unit');
  const textScale = useTextScale();
  const [width, setWidth] = useState(0);
  const label = formatRadius(km, unit);
  const filled = `${((km - MIN_RADIUS_KM) / STEPS) * 100}%`;

  const kmAt = (x) => clampRadius(MIN_RADIUS_KM + ((x - THUMB / 2) / (width - THUMB)) * STEPS);
  const step = (next, report) => {
    if (next !== km) haptics.choice();
    report(next);
  };

  // Sideways only, so that a swipe up the page still scrolls it.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => step(kmAt(x), onDrag))
    .onEnd(({ x }) => step(kmAt(x), onRelease));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x }, isTap) => isTap && step(kmAt(x), onRelease));

  function nudge(name, event) {
    if (!(name in NUDGES)) return;
    event?.preventDefault();
    step(clampRadius(km + NUDGES[name]), onRelease);
  }

  return (
    <View style={styles.row}>
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <View
          accessible
          // VoiceOver takes `role="slider"` for no role at all.
          accessibilityRole="adjustable"
          tabIndex={0}
          aria-label={t('places.radius')}
          aria-valuemin={MIN_RADIUS_KM}
          aria-valuemax={MAX_RADIUS_KM}
          aria-valuenow={km}
          aria-valuetext={label}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
          onKeyDown={(event) => nudge(event.key, event)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={styles.track}>
            {Array.from({ length: STEPS + 1 }, (_, index) => (
              <View key={index} style={styles.tick} />
            ))}
            <LinearGradient
              colors={[gradients.button[1], colors.accent]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={[styles.filled, { width: filled }]}
            />
            <View style={[styles.thumb, { left: filled }]} />
          </View>
        </View>
      </GestureDetector>
      <AppText variant="button" style={[styles.label, { minWidth: LABEL_WIDTH * textScale }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  slider: { flex: 1, height: TARGET, justifyContent: 'center', paddingHorizontal: THUMB / 2 },
  track: {
    height: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.hairline,
    borderRadius: radii.round,
  },
  tick: { width: 2, height: 2, backgroundColor: colors.textSecondary, borderRadius: radii.round },
  filled: { position: 'absolute', height: 6, borderRadius: radii.round },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    backgroundColor: colors.text,
    borderColor: colors.accent,
    borderWidth: 3,
    borderRadius: radii.round,
    boxShadow: glow,
  },
  label: { textAlign: 'right' },
});
