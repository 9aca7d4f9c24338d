import { CATEGORIES } from '../../constants/categories.js';

/** Each field's headers and property names. Where a file has several, the earliest here wins. */
const HEADERS = {
  name: `name, place name, store name, shop name, business name, restaurant name, facility name,
    상호명, 상호, 이름, 명칭, 장소명, 업소명, 사업장명, 매장명, 가게명, 식당명, 음식점명, 시설명,
    시장명, 공원명, 관광지명, 박물관명, title`,
  nameEn: 'name en, english name, name english, 영문명, 영문 이름, 영문 상호명',
  nameKo: 'name ko, korean name, name korean, 한글명, 국문명',
  branch: 'branch, branch name, 지점명',
  category: 'category, 카테고리, 분류, 범주',
  kind: `kind, type, subcategory, 상권업종소분류명, 업태구분명, 업태명, 업태, 업종명, 업종, 유형,
    종류, 구분, 시장유형, 공원구분, 관광지구분`,
  storeGroup: '상권업종대분류명',
  storeClass: '상권업종중분류명',
  cuisine: 'cuisine, 음식 종류, 요리',
  lat: 'lat, latitude, 위도, y, y좌표, 좌표y, 좌표정보y, map y, northing',
  lng: 'lng, lon, long, longitude, 경도, x, x좌표, 좌표x, 좌표정보x, map x, easting',
  status: 'status, 영업상태명, 영업상태',
  notable: 'notable',
  rating: 'rating, 평점, 별점',
  ratingCount: 'rating count, review count, reviews, 리뷰 수, 평점 수',
  id: 'id, 상가업소번호',
};

const CATEGORY_WORDS = {
  restaurant: 'restaurants, food, fast food, 음식점, 식당, 음식, 레스토랑, 맛집, 일반음식점',
  cafe: 'cafes, coffee, coffee shop, bakery, 카페, 까페, 커피숍, 커피전문점, 제과점',
  sight: 'sights, attraction, attractions, landmark, 명소, 관광지, 관광명소, 볼거리',
  museum: 'museums, gallery, 박물관, 미술관',
  park: 'parks, garden, 공원',
  shopping: 'shop, shops, store, market, mall, 쇼핑, 상점, 시장, 전통시장',
};

/** Letters and digits only, without case or accents: `Name (EN)`, `name:en` and `nameEn` agree. */
const wordKey = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

const keysOf = (list) => list.split(',').map(wordKey);

const HEADER_KEYS = Object.entries(HEADERS).map(([field, list]) => [field, keysOf(list)]);

const CATEGORY_BY_WORD = new Map(
  CATEGORIES.flatMap((category) =>
    [category, ...keysOf(CATEGORY_WORDS[category])].map((word) => [word, category]),
  ),
);

/** The category that a word in English or Korean names, if any. */
export const categoryNamed = (word) =>
  CATEGORY_BY_WORD.get(word) ?? CATEGORY_BY_WORD.get(wordKey(word));

/**
 * Finds the known fields among a file's headers.
 * @param {string[]} headers
 * @returns {Record<string, number>} Each field that is there, and its position.
 */
export function findColumns(headers) {
  const whole = headers.map(wordKey);
  const withoutNotes = headers.map((header) => wordKey(header.replace(/[([].*|wgs ?84/i, '')));
  const columns = {};
  for (const spellings of [whole, withoutNotes]) {
    const taken = Object.values(columns);
    for (const [field, keys] of HEADER_KEYS) {
      const index = keys
        .map((key) => spellings.indexOf(key))
        .find((position) => position >= 0 && !taken.includes(position));
      if (index !== undefined) columns[field] ??= index;
    }
  }
  return columns;
}

/** The values of one row, by field. */
export function pickFields(columns, values) {
  const fields = {};
  for (const field in columns) fields[field] = values[columns[field]];
  return fields;
}

const MAX_LAYOUTS = 1000;
const layouts = new Map();

/** The known fields of a JSON object, whose keys may be spelled as any header. */
export function fieldsOfObject(object) {
  const keys = Object.keys(object);
  const layout = keys.join('\n');
  if (!layouts.has(layout)) {
    if (layouts.size >= MAX_LAYOUTS) layouts.clear();
    layouts.set(layout, findColumns(keys));
  }
  return pickFields(layouts.get(layout), Object.values(object));
}
