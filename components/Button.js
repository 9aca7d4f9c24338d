import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, gradients, radii, space } from '../styles/theme';
import AppText from './AppText';
import Tappable from './Tappable';

/**
 * A button with a title.
 * @param {object} props Also those of `Tappable`.
 * @param {string} props.title
 * @param {import('react').ComponentType} [props.icon]
 * @param {'primary'|'secondary'|'quiet'} [props.kind] One primary button a screen.
 * @param {string} [props.variant] The title's, as for `AppText`.
 */
export default function Button({
  title,
  icon: Icon,
  kind = 'primary',
  variant = 'button',
  style,
  ...rest
}) {
  const color = kind === 'quiet' ? colors.textAccent : colors.text;
  return (
    <Tappable
      feel={kind === 'primary' ? 'action' : 'choice'}
      style={[styles.button, kind === 'secondary' && styles.secondary, style]}
      {...rest}
    >
      {kind === 'primary' && (
        <LinearGradient
          colors={gradients.button}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {Icon && <Icon size={18} color={color} style={styles.icon} />}
      <AppText variant={variant} color={color} centered style={styles.title}>
        {title}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  secondary: { backgroundColor: colors.fill, borderWidth: 1, borderColor: colors.cardBorder },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.control },
  icon: { zIndex: 1, flexShrink: 0 },
  title: { flexShrink: 1 },
});
