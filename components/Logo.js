import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors, gradients } from '../styles/theme';

const PIN = 'M24 43c-1.2 0-14-12.4-14-23a14 14 0 0 1 28 0c0 10.6-12.8 23-14 23z';
const PIPS = [
  [18.5, 14.5],
  [29.5, 14.5],
  [24, 20],
  [18.5, 25.5],
  [29.5, 25.5],
];

/** A map pin with the face of a die. */
export default function Logo({ size }) {
  // On the web, ids are shared by the whole page, hidden screens included.
  const id = useId().replace(/\W/g, '');
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Defs>
        <RadialGradient id={`${id}glow`}>
          <Stop offset="0.3" stopColor={colors.accent} stopOpacity={0.55} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}pin`} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={gradients.logo[0]} />
          <Stop offset="1" stopColor={gradients.logo[1]} />
        </LinearGradient>
      </Defs>
      <Circle cx={24} cy={24} r={24} fill={`url(#${id}glow)`} />
      <Path d={PIN} fill={`url(#${id}pin)`} />
      {PIPS.map(([x, y]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={2.4} fill={colors.text} />
      ))}
    </Svg>
  );
}
