import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../styles/theme';
import ToastHost from './ToastHost';

/** What sheets and dialogs share: the scrim, the back button, the keyboard and toasts. */
export default function Overlay({ label, onClose, justify, onScrimPress = onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[styles.stage, { justifyContent: justify, paddingTop: insets.top + space.lg }]}
        >
          {children}
          <Pressable aria-hidden tabIndex={-1} onPress={onScrimPress} style={styles.scrim} />
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0 },
});
