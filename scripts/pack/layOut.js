import { CATEGORIES } from '../../constants/categories.js';
import { distanceM } from '../../utils/geo.js';
import { MAX_RADIUS_KM } from '../../utils/radius.js';
import { Circle } from '../../utils/search/gauge.js';
import { checksumOf, FORMAT_VERSION, TILE_ROWS } from '../../utils/search/tileFormat.js';
import { indexTiles } from '../../utils/search/tileIndex.js';
import { TAGS } from '../../utils/vocabulary.js';
import { boxOf, partition } from './partition.js';

/** The cities in which the widest search finds something. */
function coveredCities(cities, groups) {
  const radiusM = MAX_RADIUS_KM * 1000;
  const groupsIn = indexTiles(groups.map((places) => ({ box: boxOf(places), places })));
  return cities.filter((city) =>
    groupsIn(new Circle(city, radiusM)).some(({ places }) =>
      places.some((place) => distanceM(city, place) <= radiusM),
    ),
  );
}

/**
 * Cuts places into groups, one for each tile. The manifest is complete once each group has been
 * encoded and passed to `list`, in order.
 * @param {import('./merge.js').MergedPlace[]} places
 * @param {{ sources?: object[], cities?: import('../../utils/geo.js').Point[] }} about
 */
export function layOutPack(places, { sources = [], cities = [] }) {
  const groups = partition(places, TILE_ROWS);
  const manifest = {
    format: FORMAT_VERSION,
    placeCount: places.length,
    sources,
    cities: coveredCities(cities, groups),
    categories: CATEGORIES,
    tags: TAGS,
    tiles: [],
  };

  /** @returns {string} The tile's name. */
  function list({ bytes, box }) {
    const name = `t${manifest.tiles.length}`;
    manifest.tiles.push({ name, box, bytes: bytes.length, checksum: checksumOf(bytes) });
    return name;
  }
  return { groups, manifest, list };
}
