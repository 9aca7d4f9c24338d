import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../context/TypeContext';
import { usePlaceText } from '../../hooks/usePlaceText';
import { categoryColors, colors, LARGE_TEXT, space } from '../../styles/theme';
import AppText from '../AppText';
import Tappable from '../Tappable';
import CategoryBadge from './CategoryBadge';

export default memo(function PlaceRow({ place, onOpen, style }) {
  const text = usePlaceText(place);
  // Large text needs the whole width for the name, so the distance moves beneath it.
  const isStacked = useTextScale() >= LARGE_TEXT;
  const distance = (
    <AppText variant="label" color={colors.textAccent}>
      {text.distance}
    </AppText>
  );
  return (
    <Tappable label={text.spoken} onPress={() => onOpen(place)} style={[styles.row, style]}>
      <CategoryBadge category={place.category} />
      <View style={styles.words}>
        <AppText variant="row">{text.title}</AppText>
        {Boolean(text.subtitle) && (
          <AppText variant="caption" color={colors.textSecondary}>
            {text.subtitle}
          </AppText>
        )}
        <View style={styles.meta}>
          <AppText variant="caption" color={categoryColors[place.category]}>
            {text.kind}
          </AppText>
          {Boolean(text.rating) && (
            <AppText variant="caption" color={colors.warning}>
              {text.rating}
            </AppText>
          )}
          {Boolean(text.walk) && (
            <AppText variant="caption" color={colors.textSecondary}>
              {text.walk}
            </AppText>
          )}
        </View>
        {isStacked && distance}
      </View>
      {!isStacked && distance}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
  meta: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
