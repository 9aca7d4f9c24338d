import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAllowance } from '../hooks/useAllowance';
import { colors, radii, space } from '../styles/theme';
import AppText from './AppText';

/** "3 of 5 left", or nothing where the feature has no limit. */
export default function UsesLeft({ feature }) {
  const { t } = useTranslation();
  const { left, total } = useAllowance(feature);
  if (total === Infinity) return null;
  return (
    <View aria-live="polite" collapsable={false} style={styles.pill}>
      <AppText variant="small" maxScale={1.2} color={left > 0 ? colors.textAccent : colors.warning}>
        {t('limit.left', { left, total })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: colors.accentFill,
    borderRadius: radii.round,
  },
});
