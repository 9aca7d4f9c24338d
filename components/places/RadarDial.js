import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { CATEGORIES } from '../../constants/categories';
import { useSetting } from '../../hooks/useStored';
import { categoryColors, colors, radii, tint } from '../../styles/theme';
import { formatRadius } from '../../utils/distanceText';
import { ringsWithin } from '../../utils/radar';
import AppText from '../AppText';

// Past one dot for this many points of reach, dots are drawn small.
const REACH_PER_LARGE_DOT = 4;

// All the dots of a colour are one path of round-capped points, which draws far faster than circles.
const pointsOf = (dots) => dots.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h.01`).join('');

/** Draws a radar `size` wide, whose outer ring lies `reach` from its middle. */
export default function RadarDial({ size, reach, radiusKm, dots, selected }) {
  const { t } = useTranslation();
  const [unit] = useSetting('unit');
  const half = size / 2;
  const rings = ringsWithin(radiusKm).map((km) => ({ km, length: (km / radiusKm) * reach }));
  const label = (text, top, color) => (
    <View key={text} style={[styles.labelRow, { top }]}>
      <AppText variant="small" maxScale={1} color={color} style={styles.label}>
        {text}
      </AppText>
    </View>
  );
  return (
    <>
      <Svg width={size} height={size} viewBox={`${-half} ${-half} ${size} ${size}`}>
        {rings.map(({ km, length }) => (
          <Circle
            key={km}
            r={length}
            fill={tint(colors.accent, 0.04)}
            stroke={km === radiusKm ? colors.accentBorder : colors.divider}
          />
        ))}
        <Path d={`M${-reach} 0H${reach}M0 ${-reach}V${reach}`} stroke={colors.divider} />
        {CATEGORIES.map((category) => (
          <Path
            key={category}
            d={pointsOf(dots.filter(({ place }) => place.category === category))}
            stroke={categoryColors[category]}
            strokeWidth={dots.length > reach / REACH_PER_LARGE_DOT ? 7 : 11}
            strokeLinecap="round"
          />
        ))}
        <Circle r={12} fill={tint(colors.accent, 0.35)} />
        <Circle r={5.5} fill={colors.text} stroke={colors.accent} strokeWidth={2} />
        {selected && (
          <Circle
            cx={selected.x}
            cy={selected.y}
            r={9}
            fill={categoryColors[selected.place.category]}
            stroke={colors.text}
            strokeWidth={3}
          />
        )}
      </Svg>
      {label(t('radar.north'), half - reach - 8, colors.text)}
      {rings.map(({ km, length }) =>
        label(formatRadius(km, unit), half + length - 8, colors.textAccent),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: { paddingHorizontal: 5, backgroundColor: tint(colors.page, 0.8), borderRadius: radii.tag },
});
