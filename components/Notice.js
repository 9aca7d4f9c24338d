import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tint } from '../styles/theme';
import AppText from './AppText';

/** One calm line with an icon, on a faint ground of its own colour. */
export default function Notice({ icon: Icon = Info, color = colors.textSecondary, children }) {
  return (
    <View
      aria-live="polite"
      collapsable={false}
      style={[styles.notice, { backgroundColor: tint(color, 0.1) }]}
    >
      <Icon size={16} color={color} style={styles.icon} />
      <AppText variant="caption" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  icon: { flexShrink: 0 },
  text: { flex: 1 },
});
