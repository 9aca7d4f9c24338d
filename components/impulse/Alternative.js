import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../context/TypeContext';
import { useClock } from '../../hooks/useClock';
import { useOpenTab } from '../../hooks/useOpenTab';
import { categoryColors, colors, heat, radii, space } from '../../styles/theme';
import { isTimeForOutings } from '../../utils/outing';
import AppText from '../AppText';
import Tappable from '../Tappable';

function OutingLink({ category }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  if (!useClock(isTimeForOutings)) return null;
  return (
    <Tappable
      onPress={() => openTab('Places', { categories: [category], keyword: '' })}
      style={styles.link}
    >
      <MapPin size={18} color={categoryColors[category]} style={styles.icon} />
      <AppText variant="label" style={styles.fill}>
        {t(`impulse.outing.${category}`)}
      </AppText>
      <ChevronRight size={18} color={colors.textSecondary} style={styles.icon} />
    </Tappable>
  );
}

/** What to do instead, with a way to Places by day when it means going somewhere. */
export default function Alternative({ message }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { flame } = heat.mild;
  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Lightbulb size={16} color={flame} style={styles.icon} />
        <AppText role="heading" variant="small" color={flame} style={styles.fill}>
          {t('impulse.check.instead')}
        </AppText>
      </View>
      <AppText testID="alternative">{message.alternative[language]}</AppText>
      {message.placeCategory && <OutingLink category={message.placeCategory} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, padding: space.lg, backgroundColor: colors.shade, borderRadius: radii.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.hairline,
    borderRadius: radii.control,
  },
  icon: { flexShrink: 0 },
  fill: { flex: 1 },
});
