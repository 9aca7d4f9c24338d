import CloudOff from 'lucide-react-native/icons/cloud-off';
import Earth from 'lucide-react-native/icons/earth';
import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import Shapes from 'lucide-react-native/icons/shapes';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../../constants/categories';
import { useSetting } from '../../hooks/useStored';
import { formatDistance, formatRadius } from '../../utils/distanceText';
import { MAX_RADIUS_KM } from '../../utils/radius';
import Button from '../Button';
import EmptyState from '../EmptyState';
import BrowseButton from './BrowseButton';
import Skeleton from './Skeleton';

/** What stands in for an empty list: the true reason, and the one step that would change it. */
export default function NoRows({ nearby, filters, onWiden, onBrowse }) {
  const { t } = useTranslation();
  const [unit] = useSetting('unit');
  const { search, whyEmpty, hasFailed, retry } = nearby;
  const state = (name, icon, values) => ({
    icon,
    title: t(`empty.${name}.title`, values),
    help: t(`empty.${name}.help`, values),
  });
  const showAll = filters.categories.length < CATEGORIES.length && (
    <Button
      title={t('empty.allCategories')}
      kind="secondary"
      onPress={() => filters.setCategories(CATEGORIES)}
    />
  );

  if (filters.categories.length === 0) {
    return <EmptyState {...state('noChips', Shapes)}>{showAll}</EmptyState>;
  }
  if (hasFailed) {
    return (
      <EmptyState {...state('failed', CloudOff)}>
        <Button title={t('common.retry')} onPress={retry} />
      </EmptyState>
    );
  }
  if (!whyEmpty) return <Skeleton />;

  if (whyEmpty.nearest) {
    const { distanceM } = whyEmpty.nearest;
    const widerKm = Math.ceil(distanceM / 1000);
    const radius = formatRadius(search.radiusKm, unit);
    return (
      <EmptyState
        {...state('narrow', Radar, { radius, distance: formatDistance(distanceM, unit) })}
      >
        <Button
          title={t('empty.widen', { radius: formatRadius(widerKm, unit) })}
          onPress={() => onWiden(widerKm)}
        />
      </EmptyState>
    );
  }

  const radius = formatRadius(MAX_RADIUS_KM, unit);
  if (whyEmpty.hasCategories) {
    return (
      <EmptyState {...state('noMatch', SearchX, { radius, keyword: search.keyword })}>
        <Button title={t('empty.clearSearch')} onPress={filters.reset} />
        {showAll}
      </EmptyState>
    );
  }
  return (
    <EmptyState {...state(whyEmpty.hasPlaces ? 'noCategory' : 'noArea', Earth, { radius })}>
      <BrowseButton kind="primary" onPress={onBrowse} />
      {whyEmpty.hasPlaces && showAll}
    </EmptyState>
  );
}
