import { StyleSheet, View } from 'react-native';
import { colors, radii, tint } from '../styles/theme';

/** An icon in a circle tinted with its own colour. It is decoration, not a control. */
export default function IconBadge({ icon: Icon, color = colors.textAccent, size = 40 }) {
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: tint(color, 0.15) }]}>
      <Icon size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
