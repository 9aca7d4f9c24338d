import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { INTENSITIES } from '../../constants/choices';
import { heat, tint } from '../../styles/theme';

/** One flame for mild, two for medium and three for spicy. Lit ones are solid. */
export default function Flames({ intensity, size, isLit = true }) {
  const levels = INTENSITIES.slice(0, INTENSITIES.indexOf(intensity) + 1);
  return (
    <View style={styles.flames}>
      {levels.map((level) => (
        <Flame
          key={level}
          size={size}
          color={heat[isLit ? level : intensity].flame}
          fill={isLit ? heat[level].flame : tint(heat[intensity].flame, 0.2)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flames: { flexDirection: 'row' },
});
