import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import Button from '../Button';
import CategoryChips from './CategoryChips';
import Notices from './Notices';
import RadiusSlider from './RadiusSlider';
import SearchBar from './SearchBar';
import Summary from './Summary';

/** Everything above the results. It scrolls with them, so that large text cannot crowd them out. */
export default function Controls({ nearby, filters, radius, accuracyM, picker }) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <Notices nearby={nearby} accuracyM={accuracyM} />
      <SearchBar
        keyword={filters.keyword}
        onKeyword={filters.setKeyword}
        canPick={picker.canPick}
        onPick={picker.pick}
      />
      <CategoryChips chosen={filters.categories} onChange={filters.setCategories} />
      {filters.isBorrowed && filters.keyword === '' && (
        <Button
          title={t('places.myCategories')}
          kind="quiet"
          variant="label"
          onPress={filters.reset}
        />
      )}
      <RadiusSlider km={radius.shown} onDrag={radius.drag} onRelease={radius.release} />
      <Summary nearby={nearby} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
});
