import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles/theme';
import AppText from '../AppText';
import Meter from './Meter';

export default function QuizProgress({ number, total }) {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <AppText aria-live="polite" variant="label" color={colors.textAccent} maxScale={1.5}>
        {t('hobby.progress', { number, total })}
      </AppText>
      <Meter
        percent={(100 * number) / total}
        accessible
        role="progressbar"
        aria-label={t('hobby.progressLabel')}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={number}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.gutter,
    paddingBottom: space.sm,
  },
});
