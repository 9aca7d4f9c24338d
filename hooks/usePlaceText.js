import { useLanguage } from '../context/TypeContext';
import { translators } from '../services/i18n';
import { formatDistance, walkingMinutes } from '../utils/distanceText';
import { placeNames } from '../utils/placeNames';
import { tagLabel } from '../utils/vocabulary';
import { useSetting } from './useStored';

/** Everything that the app says about a place, in the user's language and unit. */
export function usePlaceText(place) {
  const language = useLanguage();
  const [unit] = useSetting('unit');
  const { t } = translators[language];

  const { title, subtitle } = placeNames(place, language);
  const kind = tagLabel(place.label)?.[language] ?? t(`category.${place.category}`);
  const distance = formatDistance(place.distanceM, unit);
  const minutes = walkingMinutes(place.distanceM);
  const walk = minutes && t('places.walk', { minutes });
  const stars = place.rating?.toFixed(1);
  const rating = stars && (place.ratingCount ? `★ ${stars} (${place.ratingCount})` : `★ ${stars}`);
  const rated = stars && t('places.rated', { stars });

  return {
    title,
    subtitle,
    kind,
    distance,
    walk,
    rating,
    spoken: [title, subtitle, kind, distance, walk, rated].filter(Boolean).join(', '),
  };
}
