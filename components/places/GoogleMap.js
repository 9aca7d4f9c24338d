import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { usePlaceText } from '../../hooks/usePlaceText';
import { categoryColors, colors } from '../../styles/theme';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, roundCentre } from '../../utils/geo';

const MOST_PINS = 60;
// The circle's diameter, and a tenth to spare.
const RADII_ACROSS = 2.2;

function Pin({ place, onOpen }) {
  const { title, kind, distance } = usePlaceText(place);
  return (
    <Marker
      coordinate={{ latitude: place.lat, longitude: place.lng }}
      title={title}
      description={`${kind} · ${distance}`}
      pinColor={categoryColors[place.category]}
      onCalloutPress={() => onOpen(place)}
    />
  );
}

/** The radius and the results on Google's map. Mount it only where `hasGoogleMap()`. */
export default function GoogleMap({ results, centre, radiusKm, maxSize, onOpen }) {
  const { t } = useTranslation();
  const map = useRef(null);
  const pins = useMemo(() => results.spread(MOST_PINS), [results]);
  // A fix that has only drifted must not undo the user's pan and zoom.
  const { lat, lng } = roundCentre(centre);
  const region = useMemo(() => {
    const span = (RADII_ACROSS * radiusKm * 1000) / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
    return { latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span };
  }, [lat, lng, radiusKm]);

  useEffect(() => {
    map.current?.animateToRegion(region);
  }, [region]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      aria-label={t('places.map')}
      initialRegion={region}
      userInterfaceStyle="dark"
      toolbarEnabled={false}
      style={[styles.map, { height: maxSize }]}
    >
      <Circle
        center={{ latitude: centre.lat, longitude: centre.lng }}
        radius={radiusKm * 1000}
        strokeColor={colors.accent}
        fillColor={colors.accentFill}
      />
      {pins.map((place) => (
        <Pin key={place.id} place={place} onOpen={onOpen} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { alignSelf: 'stretch' },
});
