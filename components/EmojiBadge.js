import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, tint } from '../styles/theme';

/** An emoji in a tinted circle. It is decoration, so screen readers pass over it. */
export default function EmojiBadge({ emoji, color = colors.textAccent, size = 44, style }) {
  const circle = { width: size, height: size, backgroundColor: tint(color, 0.15) };
  return (
    <View aria-hidden style={[styles.badge, circle, style]}>
      <Text allowFontScaling={false} style={[styles.emoji, { fontSize: size / 2 }]}>
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  // Android fades an emoji with its text colour, and the default one is translucent.
  emoji: { color: colors.text },
});
