import { isPoint } from '../../utils/geo.js';
import { clampRadius, MAX_RADIUS_KM } from '../../utils/radius.js';
import { Area } from '../../utils/search/area.js';
import { compileFilter } from '../../utils/search/filter.js';
import { FORMAT_VERSION } from '../../utils/search/tileFormat.js';
import { indexTiles } from '../../utils/search/tileIndex.js';
import { TAGS } from '../../utils/vocabulary.js';
import { createTileStore } from './tileStore.js';

/**
 * @typedef {import('../../utils/search/tile.js').Place} Place
 *
 * @typedef {object} Query
 * @property {number} lat
 * @property {number} lng
 * @property {number} radiusKm Clamped to the app's range.
 * @property {string[]} [categories] All if absent; none if empty.
 * @property {string} [keyword]
 * @property {import('../../utils/ranking.js').Sort} [sort] For `search`; by distance if absent.
 *
 * @typedef {object} PlacesSource Each call rejects if a tile that it needs is missing or damaged.
 * @property {(query: Query) => Promise<Place[]>} search Every match, in order.
 * @property {(query: Query) => Promise<Area>} area For a total and a page, without building the rest.
 * @property {(query: Query) => Promise<{ nearest: Place | null, hasPlaces: boolean,
 *   hasCategories: boolean }>} explainEmpty What lies within the widest radius: the nearest match,
 *   any place at all, and any of these categories.
 * @property {{ sources: object[], cities: object[], placeCount: number }} about
 */

/** Tiles number their categories and tags by the pack's own lists, never by the app's. */
export function legendOf({ categories, tags }) {
  const known = new Set(TAGS);
  return {
    categories,
    labels: tags.map((tag) => (known.has(tag) ? tag : undefined)),
    tagNumbers: new Map(tags.map((tag, number) => [tag, number])),
  };
}

/**
 * @param {object} pack
 * @param {object} pack.manifest See docs/pack-format.md.
 * @param {(name: string) => Promise<Uint8Array>} pack.readTile
 * @param {number} [pack.budgetBytes] How much of the pack may stay in memory between searches.
 * @returns {PlacesSource}
 */
export function createPlacesSource({ manifest, readTile, budgetBytes }) {
  if (manifest.format !== FORMAT_VERSION) {
    throw new Error(
      `The pack has format ${manifest.format}, not ${FORMAT_VERSION}. Rebuild it with "npm run places".`,
    );
  }
  const legend = legendOf(manifest);
  const loadTile = createTileStore(readTile, legend, budgetBytes);
  const tilesIn = indexTiles(manifest.tiles.map((entry, index) => ({ ...entry, index })));

  async function area(query) {
    const centre = { lat: query.lat, lng: query.lng };
    if (!isPoint(centre)) throw new RangeError('A search needs a latitude and a longitude.');
    const radiusKm = clampRadius(query.radiusKm);
    const reach = Area.reach(centre, radiusKm);
    const rowsOf = compileFilter(query, legend, reach);
    const tiles = await Promise.all(tilesIn(reach).map(loadTile));
    const candidates = tiles.map((tile) => ({ tile, masks: rowsOf(tile) }));
    return new Area(centre, radiusKm, candidates, new Date().toISOString());
  }

  const resultsOf = async (query) => (await area(query)).from(query, query.sort);

  return {
    area,

    async search(query) {
      return (await resultsOf(query)).first(Infinity);
    },

    async explainEmpty({ lat, lng, categories, keyword }) {
      const widest = { lat, lng, radiusKm: MAX_RADIUS_KM };
      const [nearest = null] = (await resultsOf({ ...widest, categories, keyword })).first(1);
      const hasCategories = !!nearest || (await resultsOf({ ...widest, categories })).total > 0;
      const hasPlaces = hasCategories || (await resultsOf(widest)).total > 0;
      return { nearest, hasPlaces, hasCategories };
    },

    about: { sources: manifest.sources, cities: manifest.cities, placeCount: manifest.placeCount },
  };
}
