import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { haptics } from '../../services/haptics';
import { colors, space, TARGET } from '../../styles/theme';
import { dotAt, plot } from '../../utils/radar';
import AppText from '../AppText';
import PlaceRow from './PlaceRow';
import RadarDial from './RadarDial';

const RIM = 12;
// Square points of radar for each dot: any denser and they could not be told apart or tapped.
const ROOM_PER_DOT = 300;

/**
 * The results as dots by true bearing and distance, north up. A tap shows the nearest dot's place.
 * @param {number} props.radiusKm Where the slider stands now, which may be ahead of `results`.
 */
export default function Radar({ results, centre, radiusKm, maxSize, onOpen }) {
  const { t } = useTranslation();
  const size = Math.min(maxSize, useWindowDimensions().width - 2 * space.gutter);
  const reach = size / 2 - RIM;
  const [selectedId, setSelectedId] = useState(null);

  const places = useMemo(
    () => results.spread(Math.round((Math.PI * reach ** 2) / ROOM_PER_DOT)),
    [results, reach],
  );
  const dots = useMemo(
    () => plot(places, centre, radiusKm, reach),
    [places, centre, radiusKm, reach],
  );
  const selected = dots.find(({ place }) => place.id === selectedId);
  const isThinned = places.length < results.total;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x, y }, isTap) => {
      if (!isTap) return;
      const dot = dotAt(dots, x - size / 2, y - size / 2, TARGET / 2);
      if (dot) haptics.choice();
      setSelectedId(dot?.place.id);
    });

  return (
    <View>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View accessible role="img" aria-label={t('radar.label')} style={styles.dial}>
          <RadarDial
            size={size}
            reach={reach}
            radiusKm={radiusKm}
            dots={dots}
            selected={selected}
          />
        </View>
      </GestureDetector>
      {selected ? (
        <PlaceRow place={selected.place} onOpen={onOpen} style={styles.selected} />
      ) : (
        <AppText variant="caption" color={colors.textSecondary} centered style={styles.hint}>
          {isThinned ? t('radar.thinned', { shown: places.length }) : t('radar.hint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  selected: { marginTop: space.xs, backgroundColor: colors.card },
  hint: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
