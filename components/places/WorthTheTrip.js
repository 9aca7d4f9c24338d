import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTextScale } from '../../context/TypeContext';
import { usePlaceText } from '../../hooks/usePlaceText';
import { categoryColors, colors, radii, space, tint } from '../../styles/theme';
import AppText from '../AppText';
import Tappable from '../Tappable';
import CategoryBadge from './CategoryBadge';

const HANDFUL = 6;
const CARD_WIDTH = 164;
const WIDEST_CARD = 260;

function Highlight({ place, onOpen }) {
  const text = usePlaceText(place);
  const color = categoryColors[place.category];
  const width = Math.min(CARD_WIDTH * useTextScale(), WIDEST_CARD);
  return (
    <Tappable
      label={text.spoken}
      onPress={() => onOpen(place)}
      style={[styles.card, { width, borderColor: tint(color, 0.35) }]}
    >
      <View style={styles.top}>
        <CategoryBadge category={place.category} size={32} />
        <AppText variant="small" color={colors.textAccent}>
          {text.distance}
        </AppText>
      </View>
      <AppText variant="label">{text.title}</AppText>
      {Boolean(text.subtitle) && (
        <AppText variant="caption" color={colors.textSecondary}>
          {text.subtitle}
        </AppText>
      )}
      <AppText variant="caption" color={color}>
        {text.kind}
      </AppText>
    </Tappable>
  );
}

/** What the Suggested sort adds above the list. */
export default function WorthTheTrip({ results, onOpen }) {
  const { t } = useTranslation();
  const places = useMemo(() => results.highlights(HANDFUL), [results]);
  return (
    <View style={styles.section}>
      {places.length > 0 && (
        <>
          <AppText role="heading" variant="section" style={styles.inset}>
            {t('places.worthTheTrip')}
          </AppText>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.inset, styles.cards]}
          >
            {places.map((place) => (
              <Highlight key={place.id} place={place} onOpen={onOpen} />
            ))}
          </ScrollView>
        </>
      )}
      {!results.hasRatings && (
        <AppText variant="caption" color={colors.textSecondary} style={styles.inset}>
          {t('places.noRatings')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingBottom: space.sm },
  inset: { paddingHorizontal: space.gutter },
  cards: { gap: space.sm },
  card: {
    justifyContent: 'flex-start',
    padding: space.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: space.sm,
  },
});
