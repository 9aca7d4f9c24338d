import { StyleSheet, View } from 'react-native';
import { colors, space, tint } from '../styles/theme';
import AppText from './AppText';

/** Says why there is nothing to show. Its children are the buttons that lead out. */
export default function EmptyState({ icon: Icon, title, help, children }) {
  return (
    <View style={styles.state}>
      <Icon size={56} strokeWidth={1.5} color={tint(colors.textAccent, 0.45)} />
      <View aria-live="polite" collapsable={false} style={styles.words}>
        <AppText role="heading" variant="section" centered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} centered>
          {help}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.lg, paddingHorizontal: 28, paddingVertical: 32 },
  words: { alignSelf: 'stretch', gap: space.sm },
  actions: { alignSelf: 'stretch', gap: space.sm },
});
