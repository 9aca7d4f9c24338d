import Dices from 'lucide-react-native/icons/dices';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlaceText } from '../../hooks/usePlaceText';
import { colors, space } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../Sheet';
import CategoryBadge from './CategoryBadge';

/** The place that "Pick for me" chose. */
export default function PickSheet({ place, onGo, onAnother, onClose }) {
  const { t } = useTranslation();
  const { title, subtitle, kind, distance, walk, rating, spoken } = usePlaceText(place);
  useAnnouncement(spoken);
  return (
    <Sheet title={t('places.picked')} onClose={onClose}>
      <View aria-live="polite" collapsable={false} style={styles.place}>
        <CategoryBadge category={place.category} size={72} />
        <AppText role="heading" variant="title" maxScale={1.5} centered>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText color={colors.textSecondary} centered>
            {subtitle}
          </AppText>
        )}
        <AppText variant="label" color={colors.textAccent} centered>
          {[kind, rating, distance, walk].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Button title={t('places.go')} icon={Navigation} onPress={() => onGo(place)} />
      <Button title={t('places.another')} icon={Dices} kind="secondary" onPress={onAnother} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', gap: space.sm, paddingVertical: space.md },
});
