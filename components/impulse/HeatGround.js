import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { heat } from '../../styles/theme';

/** Fills its parent with an intensity's gradient. */
export default function HeatGround({ intensity, style, children }) {
  return (
    <LinearGradient
      colors={heat[intensity].ground}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.ground, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
