import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { readLastSearch, saveLastSearch } from '../services/places/lastSearch';
import { distanceM, roundCentre } from '../utils/geo';

// The last rows stay up during a search, unless they belong to somewhere else.
const SAME_NEIGHBOURHOOD_M = 500;

/**
 * Searches around a fix. The cache is keyed by the rounded centre; order, distances and the total
 * are worked out from the exact fix.
 * @param {object} request
 * @param {import('../utils/geo').Point} [request.fix] Nothing is searched without one.
 * @param {import('../utils/ranking').Sort} request.sort
 */
export function useNearby({ fix, radiusKm, categories, keyword, sort }) {
  const { places, store } = useServices();
  const key = JSON.stringify(
    fix ? { ...roundCentre(fix), radiusKm, categories, keyword: keyword.trimStart() } : null,
  );
  const search = useMemo(() => JSON.parse(key), [key]);

  const { data, isError, refetch } = useQuery({
    queryKey: ['places', search],
    queryFn: async () => ({ search, area: await places.area(search) }),
    enabled: search !== null,
    structuralSharing: false,
    placeholderData: (last) =>
      last && search && distanceM(last.search, search) < SAME_NEIGHBOURHOOD_M ? last : undefined,
  });

  const results = useMemo(() => {
    if (!search) return null;
    if (!data) return isError ? readLastSearch(store, search, fix, sort) : null;
    const hasMoved = data.search.lat !== search.lat || data.search.lng !== search.lng;
    return data.area.from(hasMoved ? data.search : fix, sort);
  }, [data, fix, isError, search, sort, store]);

  useEffect(() => {
    if (data) saveLastSearch(store, data.search, data.area);
  }, [data, store]);

  const isEmpty = results?.total === 0;
  const whyEmpty = useQuery({
    queryKey: ['why empty', data?.search, fix],
    queryFn: () => places.explainEmpty({ ...data.search, lat: fix.lat, lng: fix.lng }),
    enabled: isEmpty,
    // Its key holds the exact fix, so it is dropped as soon as the screen moves on.
    gcTime: 0,
  });

  return {
    results,
    whyEmpty: whyEmpty.data,
    /** The search that `results` answer. While a new one runs, it is still the last one. */
    search: data?.search ?? search,
    /** A new object for each time that the source answers; the same one on a cache hit. */
    answer: data,
    hasFailed: isError || (isEmpty && whyEmpty.isError),
    retry: () => Promise.all([search && refetch(), whyEmpty.isError && whyEmpty.refetch()]),
  };
}
