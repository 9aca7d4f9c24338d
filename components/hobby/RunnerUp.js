import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../context/TypeContext';
import { colors, space } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import EmojiBadge from '../EmojiBadge';
import Meter from './Meter';

/** A hobby that came second or third. */
export default function RunnerUp({ hobby, matchPct }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card>
      <View style={styles.head}>
        <EmojiBadge emoji={hobby.emoji} />
        <View style={styles.words}>
          <AppText role="heading" variant="row" maxScale={1.4}>
            {hobby.name[language]}
          </AppText>
          <AppText variant="label" color={colors.textAccent}>
            {t('hobby.match', { percent: matchPct })}
          </AppText>
        </View>
      </View>
      <Meter percent={matchPct} />
      <AppText color={colors.textSecondary}>{hobby.reason[language]}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
