import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { categoryColors, colors, radii, tint } from '../../styles/theme';
import AppText from '../AppText';
import { CATEGORY_ICONS } from '../categoryIcons';
import Tappable from '../Tappable';

/** A tap turns one category on or off. A long press keeps only that one. */
export default function CategoryChips({ chosen, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('places.categories')} style={styles.chips}>
      {CATEGORIES.map((category) => {
        const Icon = CATEGORY_ICONS[category];
        const color = categoryColors[category];
        const isOn = chosen.includes(category);
        const others = chosen.filter((each) => each !== category);
        const lit = { backgroundColor: tint(color, 0.14), borderColor: tint(color, 0.55) };
        return (
          <Tappable
            key={category}
            role="checkbox"
            checked={isOn}
            accessibilityHint={t('places.holdForOnly')}
            onPress={() => onChange(isOn ? others : [...others, category])}
            onLongPress={() => onChange([category])}
            style={styles.target}
          >
            <View style={[styles.chip, isOn && lit]}>
              <Icon size={15} color={isOn ? color : colors.textSecondary} />
              <AppText variant="small" color={isOn ? colors.text : colors.textSecondary}>
                {t(`category.${category}`)}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { flexGrow: 1, minWidth: '29%', paddingVertical: 3 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 6,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
