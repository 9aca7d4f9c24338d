import { LinearGradient } from 'expo-linear-gradient';
import { useDeferredValue } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, glow, gradients, space } from '../styles/theme';
import AppText from './AppText';

/**
 * The frame of every screen. Screens use it through `TabPage` or `StackPage`.
 * @param {object} props
 * @param {import('react').ReactNode} props.leading The header's left end.
 * @param {string} [props.title]
 * @param {import('react').ReactNode} [props.trailing] The header's right end.
 * @param {import('react').ReactNode} [props.footer] Buttons that stay in reach below the content.
 * @param {import('react').ReactNode} props.base What lies over the home bar.
 * @param {boolean} [props.scrolls] False where the children bring their own list.
 */
export default function Page({ leading, title, trailing, footer, base, scrolls = true, children }) {
  const insets = useSafeAreaInsets();
  // The frame answers the tap at once, and the content follows in slices while it fades in.
  const isOpen = useDeferredValue(true, false);
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View role="banner" style={styles.header}>
        {leading}
        {title && (
          <AppText role="heading" variant="title" maxScale={1} style={styles.fill}>
            {title}
          </AppText>
        )}
        {trailing}
      </View>
      <LinearGradient
        colors={gradients.line}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.line}
      />
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {isOpen && children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
      {base}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.gutter,
  },
  line: { height: 2, zIndex: 1, boxShadow: glow },
  content: { flexGrow: 1, gap: space.lg, padding: space.gutter },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
});
