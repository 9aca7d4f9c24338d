import { useDeferredValue, useEffect, useRef, useState } from 'react';
import CitySheet from '../components/places/CitySheet';
import Controls from '../components/places/Controls';
import NoLocation from '../components/places/NoLocation';
import NoRows from '../components/places/NoRows';
import PickSheet from '../components/places/PickSheet';
import Picture from '../components/places/Picture';
import PlacesHeader from '../components/places/PlacesHeader';
import PlacesList from '../components/places/PlacesList';
import WorthTheTrip from '../components/places/WorthTheTrip';
import TabPage from '../components/TabPage';
import { useNearby } from '../hooks/useNearby';
import { useOpenPlace } from '../hooks/useOpenPlace';
import { usePagedRows } from '../hooks/usePagedRows';
import { usePickForMe } from '../hooks/usePickForMe';
import { usePlaceFilters } from '../hooks/usePlaceFilters';
import { useRadius } from '../hooks/useRadius';
import { useSearchAds } from '../hooks/useSearchAds';
import { useSetting } from '../hooks/useStored';
import { useWhereabouts } from '../hooks/useWhereabouts';

const scrollToTop = (list) => list?.scrollToOffset({ offset: 0, animated: false });

/** Takes `{ keyword, categories, view }` as route parameters. */
export default function PlacesScreen({ route }) {
  const where = useWhereabouts();
  const filters = usePlaceFilters(route.params);
  const radius = useRadius();
  const [sort] = useSetting('sort');
  const { categories, view } = filters;
  const keyword = useDeferredValue(filters.keyword);
  const nearby = useNearby({
    fix: where.fix,
    radiusKm: radius.searched,
    categories,
    keyword,
    sort,
  });
  useSearchAds(nearby.answer, filters.isTyped);

  const { results } = nearby;
  const hasResults = results?.total > 0;
  const isList = useDeferredValue(view) === 'list';
  const listKey = JSON.stringify([where.city?.id, radius.searched, categories, keyword, sort]);
  const [rows, loadMore] = usePagedRows(isList ? results : null, listKey);
  const picker = usePickForMe(results);
  const openPlace = useOpenPlace();
  const [isBrowsing, setIsBrowsing] = useState(false);
  const browse = () => setIsBrowsing(true);
  const canSearch = where.status === 'found' || where.status === 'locating';

  const list = useRef(null);
  useEffect(() => {
    scrollToTop(list.current);
  }, [listKey, route.params, hasResults]);

  return (
    <TabPage
      scrolls={false}
      onReselect={() => scrollToTop(list.current)}
      trailing={
        <PlacesHeader
          city={where.city}
          onBrowse={browse}
          onMyLocation={() => where.browse(null)}
          view={view}
          onView={filters.setView}
        />
      }
    >
      <PlacesList
        ref={list}
        rows={rows}
        onOpen={openPlace}
        onMore={loadMore}
        onRefresh={() => Promise.all([where.refresh(), nearby.retry()])}
      >
        {canSearch ? (
          <Controls
            nearby={nearby}
            filters={filters}
            radius={radius}
            accuracyM={where.accuracyM}
            picker={picker}
          />
        ) : (
          <NoLocation where={where} onBrowse={browse} />
        )}
        {canSearch && !hasResults && (
          <NoRows nearby={nearby} filters={filters} onWiden={radius.jumpTo} onBrowse={browse} />
        )}
        {hasResults && (!isList || filters.hasMap) && (
          <Picture
            isAboveList={isList}
            results={results}
            centre={where.fix}
            radiusKm={radius.shown}
            onOpen={openPlace}
          />
        )}
        {hasResults && isList && sort === 'suggested' && (
          <WorthTheTrip results={results} onOpen={openPlace} />
        )}
      </PlacesList>
      {isBrowsing && (
        <CitySheet
          onChoose={(id) => {
            where.browse(id);
            setIsBrowsing(false);
          }}
          onClose={() => setIsBrowsing(false)}
        />
      )}
      {picker.place && (
        <PickSheet
          place={picker.place}
          onGo={openPlace}
          onAnother={picker.pick}
          onClose={picker.close}
        />
      )}
    </TabPage>
  );
}
