import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { redrawToast } from '../services/toast';
import { colors, COLUMN_WIDTH, glow, radii, space } from '../styles/theme';
import AppText from './AppText';

const LAYOUTS = {
  message: ({ text1, isVisible }) =>
    isVisible && (
      <View role="alert" style={styles.toast}>
        <AppText variant="label">{text1}</AppText>
      </View>
    ),
};

// Below the header, so that neither it nor a sheet's buttons are covered.
const TOP_GAP = 68;

/** Where toasts are drawn. A modal covers the root's host, so each modal mounts its own. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => redrawToast, []);
  return (
    <View style={styles.host}>
      <Toast type="message" config={LAYOUTS} topOffset={insets.top + TOP_GAP} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    maxWidth: COLUMN_WIDTH - 2 * space.gutter,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.cardBorder,
    borderColor: colors.accentBorder,
    borderWidth: 1,
    borderRadius: radii.control,
    boxShadow: glow,
    pointerEvents: 'none',
  },
});
