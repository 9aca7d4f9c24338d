import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useLanguage } from '../../context/TypeContext';
import { colors, space } from '../../styles/theme';
import { findCities } from '../../utils/cities';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import Sheet from '../Sheet';
import Tappable from '../Tappable';
import TextField from '../TextField';

/** The city centres that the pack covers. */
export default function CitySheet({ onChoose, onClose }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { places } = useServices();
  const [text, setText] = useState('');
  return (
    <Sheet fills title={t('cities.browse')} onClose={onClose}>
      <TextField
        clearable
        icon={Search}
        label={t('cities.search')}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <FlashList
        data={findCities(places.about.cities, text)}
        keyExtractor={(city) => city.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('cities.none')} help={t('cities.noneHelp')} />
        }
        renderItem={({ item: city }) => (
          <Tappable onPress={() => onChoose(city.id)} style={styles.city}>
            <AppText variant="row">{city.name[language]}</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {city.country[language]}
            </AppText>
          </Tappable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: space.gutter, marginBottom: space.md },
  city: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
});
