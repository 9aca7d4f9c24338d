import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import CitySheet from '../components/places/CitySheet';
import Controls from '../components/places/Controls';
import NoLocation from '../components/places/NoLocation';
import NoRows from '../components/places/NoRows';
import PickSheet from '../components/places/PickSheet';
import Picture from '../components/places/Picture';
import PlaceRow from '../components/places/PlaceRow';
import PlacesHeader from '../components/places/PlacesHeader';
import WorthTheTrip from '../components/places/WorthTheTrip';
import TabPage from '../components/TabPage';
import { useExclusive } from '../hooks/useExclusive';
import { useNearby } from '../hooks/useNearby';
import { useOpenPlace } from '../hooks/useOpenPlace';
import { usePagedRows } from '../hooks/usePagedRows';
import { usePickForMe } from '../hooks/usePickForMe';
import { usePlaceFilters } from '../hooks/usePlaceFilters';
import { useRadius } from '../hooks/useRadius';
import { useSearchAds } from '../hooks/useSearchAds';
import { useSetting } from '../hooks/useStored';
import { useWhereabouts } from '../hooks/useWhereabouts';
import { colors } from '../styles/theme';

const NO_ROWS = [];
const FROM_THE_TOP = { disabled: true };
const idOf = (place) => place.id;

/** Takes `{ keyword, categories, view }` as route parameters. */
export default function PlacesScreen({ route }) {
  const where = useWhereabouts();
  const filters = usePlaceFilters(route.params);
  const radius = useRadius();
  const [sort] = useSetting('sort');
  const { categories } = filters;
  const keyword = useDeferredValue(filters.keyword);
  const nearby = useNearby({
    fix: where.fix,
    radiusKm: radius.searched,
    categories,
    keyword,
    sort,
  });
  const { results } = nearby;
  useSearchAds(nearby.answer, filters.isTyped);

  const listKey = JSON.stringify([where.city?.id, radius.searched, categories, keyword, sort]);
  const [rows, loadMore] = usePagedRows(results, listKey);
  const picker = usePickForMe(results);
  const openPlace = useOpenPlace();
  const [isRefreshing, refresh] = useExclusive();
  const [isBrowsing, setIsBrowsing] = useState(false);
  const browse = () => setIsBrowsing(true);

  const list = useRef(null);
  const toTop = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);
  const hasRows = results?.total > 0;
  useEffect(() => {
    toTop();
  }, [toTop, listKey, route.params, hasRows]);

  const renderRow = useCallback(
    ({ item }) => <PlaceRow place={item} onOpen={openPlace} />,
    [openPlace],
  );

  const isList = filters.view === 'list';
  const canSearch = where.status === 'found' || where.status === 'locating';
  const header = canSearch && (
    <>
      <Controls
        nearby={nearby}
        filters={filters}
        radius={radius}
        accuracyM={where.accuracyM}
        picker={picker}
      />
      {hasRows && (!isList || filters.hasMap) && (
        <Picture
          isAboveList={isList}
          results={results}
          centre={where.fix}
          radiusKm={radius.shown}
          onOpen={openPlace}
        />
      )}
      {hasRows && isList && sort === 'suggested' && (
        <WorthTheTrip results={results} onOpen={openPlace} />
      )}
    </>
  );
  const instead = canSearch ? (
    <NoRows nearby={nearby} filters={filters} onWiden={radius.jumpTo} onBrowse={browse} />
  ) : (
    <NoLocation where={where} onBrowse={browse} />
  );

  return (
    <TabPage
      scrolls={false}
      onReselect={toTop}
      trailing={
        <PlacesHeader
          city={where.city}
          onBrowse={browse}
          onMyLocation={() => where.browse(null)}
          view={filters.view}
          onView={filters.setView}
        />
      }
    >
      <FlashList
        ref={list}
        data={isList ? rows : NO_ROWS}
        keyExtractor={idOf}
        renderItem={renderRow}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={FROM_THE_TOP}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header || null}
        ListEmptyComponent={hasRows ? null : instead}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => refresh(() => Promise.all([where.refresh(), nearby.retry()]))}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
          />
        }
      />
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
