import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../styles/theme';

/** A raised surface whose children stack with an even gap. */
export default function Card({ style, ...rest }) {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
