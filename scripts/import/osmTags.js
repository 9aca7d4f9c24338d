import { SKIP } from './errors.js';

/**
 * OpenStreetMap tags and their categories. The first line that fits wins, so a museum that is also
 * an attraction is a museum. `ifNotable` lines hold things so common that only those with a
 * Wikidata or Wikipedia link are worth a visit.
 */
const TAG_TABLE = [
  ['museum', 'tourism', 'museum gallery'],
  ['restaurant', 'amenity', 'restaurant fast_food food_court'],
  ['cafe', 'amenity', 'cafe ice_cream'],
  ['cafe', 'shop', 'bakery pastry'],
  ['sight', 'tourism', 'zoo aquarium theme_park'],
  ['park', 'leisure', 'park garden nature_reserve'],
  ['shopping', 'amenity', 'marketplace'],
  [
    'shopping',
    'shop',
    `mall department_store supermarket variety_store clothes boutique shoes bag leather accessories
     fashion_accessories jewelry watches cosmetics perfumery gift souvenir books stationery music
     art craft antiques second_hand toys games video_games anime electronics camera sports outdoor
     chocolate confectionery tea`,
  ],
  ['sight', 'historic', 'castle palace fort city_gate monument ruins archaeological_site'],
  ['sight', 'amenity', 'place_of_worship', 'ifNotable'],
  ['sight', 'tourism', 'attraction viewpoint artwork'],
  ['sight', 'historic', 'memorial building manor church monastery tomb tower ship', 'ifNotable'],
].map(([category, key, values, ifNotable]) => ({
  category,
  key,
  values: new Set(values.split(/\s+/)),
  ifNotable,
}));

const TYPE_KEYS = [...new Set(TAG_TABLE.map(({ key }) => key))];
const LIFECYCLE_KEYS = ['disused', 'abandoned', 'closed', 'demolished'];
const DISUSED_KEYS = LIFECYCLE_KEYS.flatMap((stage) => TYPE_KEYS.map((key) => `${stage}:${key}`));

/** Every tag that is read, so that a parser can drop the others. */
export const OSM_KEYS = [
  ...TYPE_KEYS,
  ...LIFECYCLE_KEYS,
  ...DISUSED_KEYS,
  ...'name name:en name:ko cuisine wikidata wikipedia access opening_hours garden:type'.split(' '),
];

export const OSM_CREDIT = { attribution: '© OpenStreetMap contributors', licence: 'ODbL-1.0' };

/** Whether GeoJSON properties are OpenStreetMap tags. */
export const hasOsmType = (tags) =>
  TYPE_KEYS.some((key) => tags[key]) || DISUSED_KEYS.some((key) => tags[key]);

function findType(tags, notable) {
  for (const { category, key, values, ifNotable } of TAG_TABLE) {
    if (typeof tags[key] !== 'string' || (ifNotable && !notable)) continue;
    const value = tags[key]
      .toLowerCase()
      .split(';')
      .map((part) => part.trim())
      .find((part) => values.has(part));
    if (value) return { category, kind: `${key}=${value}` };
  }
  return undefined;
}

function isDisused(tags, category) {
  // An abandoned fort is still a sight.
  if (category === 'sight' && tags.historic) return false;
  return (
    LIFECYCLE_KEYS.some((key) => tags[key] === 'yes') || /^(closed|off)$/.test(tags.opening_hours)
  );
}

const isPrivate = (tags) =>
  /^(private|no)$/.test(tags.access) || /^(private|residential)$/.test(tags['garden:type']);

/**
 * @param {Record<string, string>} tags
 * @returns {{ fields: object } | { skip: string }} A place's fields, all but its position.
 */
export function readTags(tags) {
  // `brand:wikidata` is on every branch of a chain, and is not read.
  const notable = Boolean(tags.wikidata || tags.wikipedia);
  const type = findType(tags, notable);
  if (!type) {
    return { skip: DISUSED_KEYS.some((key) => tags[key]) ? SKIP.disused : SKIP.otherCategory };
  }
  if (isDisused(tags, type.category)) return { skip: SKIP.disused };
  if (isPrivate(tags)) return { skip: SKIP.private };
  const { name, 'name:en': nameEn, 'name:ko': nameKo, cuisine } = tags;
  if (!name && !nameEn && !nameKo) return { skip: SKIP.noName };
  return { fields: { name, nameEn, nameKo, cuisine, notable, ...type } };
}
