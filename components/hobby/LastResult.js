import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../context/TypeContext';
import { colors, space } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import Tappable from '../Tappable';
import EmojiBadge from '../EmojiBadge';

/** The last quiz's matches in brief, as a button that reopens them. */
export default function LastResult({ matches, onPress }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const names = matches.map(({ hobby }) => hobby.name[language]).join(', ');
  return (
    <Tappable label={t('hobby.lastResultOf', { names })} onPress={onPress}>
      <Card style={styles.card}>
        <EmojiBadge emoji={matches[0].hobby.emoji} />
        <View style={styles.words}>
          <AppText variant="row" maxScale={1.5}>
            {t('hobby.lastResult')}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {names}
          </AppText>
        </View>
        <ChevronRight size={20} color={colors.textSecondary} />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.xs },
});
