import { StyleSheet } from 'react-native';
import { colors } from '../styles/theme';
import Tappable from './Tappable';

/** A button that shows only an icon, so it must have a `label`. */
export default function IconButton({ icon: Icon, color = colors.textSecondary, style, ...rest }) {
  return (
    <Tappable style={[styles.button, style]} {...rest}>
      <Icon size={20} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
