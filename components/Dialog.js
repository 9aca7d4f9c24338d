import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients, radii, space } from '../styles/theme';
import AppText from './AppText';
import IconBadge from './IconBadge';
import Overlay from './Overlay';

/**
 * A centred card under a gradient head. Mount it to open it. A tap beside it does nothing, so one
 * of its children must be a button that closes it.
 */
export default function Dialog({ title, icon, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} onScrimPress={null} justify="center">
      <View style={[styles.dialog, { marginBottom: insets.bottom + space.lg }]}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <LinearGradient
            colors={gradients.button}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.head}
          >
            <IconBadge icon={icon} color={colors.text} size={56} />
            <AppText role="heading" variant="section" centered>
              {title}
            </AppText>
          </LinearGradient>
          <View style={styles.body}>{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    zIndex: 1,
    flexShrink: 1,
    width: '90%',
    maxWidth: 400,
    overflow: 'hidden',
    backgroundColor: colors.dialog,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  head: { alignItems: 'center', gap: space.md, padding: space.gutter },
  body: { gap: space.md, padding: space.gutter },
});
