import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../context/TypeContext';
import { colors, glow, space } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import EmojiBadge from '../EmojiBadge';
import Meter from './Meter';

/** The hobby that came first. */
export default function BestMatch({ hobby, matchPct }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card style={styles.card}>
      <EmojiBadge emoji={hobby.emoji} color={colors.accent} size={88} />
      <AppText role="heading" variant="title" maxScale={1.3} centered>
        {hobby.name[language]}
      </AppText>
      <AppText variant="row" color={colors.textAccent} centered>
        {t('hobby.match', { percent: matchPct })}
      </AppText>
      <Meter percent={matchPct} />
      <AppText color={colors.textSecondary} centered>
        {hobby.reason[language]}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    borderColor: colors.accentBorder,
    boxShadow: glow,
  },
});
