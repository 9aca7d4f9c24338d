import { Pressable, StyleSheet } from 'react-native';
import { haptics } from '../services/haptics';
import { TARGET } from '../styles/theme';

/**
 * The base of every control: a role, a state, a thumb-sized target and a pressed look.
 * @param {object} props Also those of `Pressable`.
 * @param {string} [props.label] For screen readers, where the visible text is not enough.
 * @param {boolean} [props.checked] For the roles checkbox, radio and switch.
 * @param {'choice'|'action'} [props.feel]
 */
export default function Tappable({
  role = 'button',
  label,
  checked,
  disabled,
  feel = 'choice',
  onPress,
  style,
  ...rest
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => {
        haptics[feel]();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
