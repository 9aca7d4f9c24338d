import { truncateSync } from 'node:fs';
import { CITY_HALL, ndjson, setUpWorkspace } from '../testing/workspace.js';

const { build, names, path, places, refusal, sources, write } = setUpWorkspace();

const point = { type: 'Point', coordinates: [CITY_HALL.lng, CITY_HALL.lat] };
const feature = (properties, geometry = point) => ({ type: 'Feature', properties, geometry });
const collection = (features, more) =>
  JSON.stringify({ type: 'FeatureCollection', ...more, features });
const box = (west, south, east, north) => [
  [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ],
];

test('OpenStreetMap tags decide the category, and who is left out', async () => {
  const link = { wikidata: 'Q1' };
  const tagged = [
    ['restaurant', { amenity: 'fast_food', 'brand:wikidata': 'Q1' }],
    ['cafe', { shop: 'Bakery;deli' }],
    ['museum', { tourism: 'museum', historic: 'castle' }],
    ['park', { leisure: 'park', tourism: 'attraction' }],
    ['shopping', { amenity: 'marketplace' }],
    ['sight', { amenity: 'place_of_worship', ...link }],
    ['sight', { historic: 'fort', abandoned: 'yes' }],
    [null, { amenity: 'place_of_worship' }],
    [null, { amenity: 'bank', ...link }],
    [null, { 'disused:amenity': 'cafe' }],
    [null, { amenity: 'cafe', disused: 'yes' }],
    [null, { leisure: 'garden', access: 'private' }],
    [null, { leisure: 'park', name: undefined }],
  ].map(([category, tags], index) => ({ category, tags: { name: `Fixture ${index}`, ...tags } }));

  const output = build(write({ 'a.geojson': collection(tagged.map(({ tags }) => feature(tags))) }));
  expect(output).toContain('skipped 2: disused or closed (items 10, 11)');
  expect(output).toContain('skipped 1: private (item 12)');
  expect(output).toContain('skipped 1: no name (item 13)');
  const found = (await places()).map(({ name, category, notable }) => [name, category, !!notable]);
  expect(found.sort()).toEqual(
    tagged
      .filter(({ category }) => category)
      .map(({ category, tags }) => [tags.name, category, 'wikidata' in tags]),
  );
  expect(sources()).toMatchObject([{ attribution: '© OpenStreetMap contributors' }]);
});

test('a polygon becomes its centre, also across the 180th meridian', async () => {
  const seoul = { type: 'Polygon', coordinates: box(126.968, 37.5565, 126.988, 37.5765) };
  const fiji = {
    type: 'MultiPolygon',
    coordinates: [box(179.99, -16.81, 180, -16.79), box(-180, -16.81, -179.98, -16.79)],
  };
  const files = write({
    'parks.geojson': collection([feature({ Name: 'Fixture Square' }, seoul)]),
    'lines.geojsonl': ndjson([feature({ name: 'Fixture Island' }, fiji)]),
  });
  build([...files, '--category', 'park']);
  for (const centre of [CITY_HALL, { lat: -16.8, lng: -179.995 }]) {
    expect((await places(centre))[0].distanceM).toBeLessThan(2);
  }
  expect(sources()[0].attribution).toBeNull();
});

test('Overpass areas are placed whichever way they were printed', async () => {
  const southWest = { lat: 37.5565, lon: 126.968 };
  const northEast = { lat: 37.5765, lon: 126.988 };
  const middle = { lat: CITY_HALL.lat, lon: CITY_HALL.lng };
  const shapes = {
    Node: { type: 'node', ...middle },
    Center: { type: 'way', center: middle },
    Geom: { type: 'way', geometry: [southWest, null, northEast] },
    Bounds: {
      type: 'way',
      bounds: { minlat: 37.5565, minlon: 126.968, maxlat: 37.5765, maxlon: 126.988 },
    },
    Recursed: { type: 'relation', members: [{ type: 'way', ref: 100 }] },
    Missing: { type: 'way', nodes: [998, 999] },
  };
  const elements = [
    ...Object.entries(shapes).map(([name, shape], id) => ({
      id,
      ...shape,
      tags: { name: `Fixture ${name}`, leisure: 'park' },
    })),
    { type: 'way', id: 100, nodes: [100, 101] },
    { type: 'node', id: 100, ...southWest },
    { type: 'node', id: 101, ...northEast },
  ];
  const osm3s = { timestamp_osm_base: '2022-04-18T15:10:47Z' };
  const output = build(write({ 'answer.json': JSON.stringify({ osm3s, elements }) }));
  expect(output).toContain('skipped 1: outline is not in the file (way/5)');
  expect(await names()).toHaveLength(5);
  expect((await places()).at(-1).distanceM).toBeLessThan(2);
  expect(sources()).toMatchObject([{ licence: 'ODbL-1.0', year: 2022 }]);
});

const park = feature({ name: 'Fixture', category: 'park' });

test.each([
  ['a cut file', collection([park, park]).slice(0, -30), /truncated/],
  [
    'a timeout',
    '{"elements":[],"remark":"runtime error: Query timed out"}',
    /truncated.*timed out/,
  ],
  ['a projection', collection([park], { crs: { properties: { name: 'EPSG:5179' } } }), /projected/],
  ['other JSON', '{\n"rows": []\n}', /unknown format/],
])('%s is named as the cause', (_, content, cause) => {
  expect(refusal(write({ 'a.json': content }))).toMatch(cause);
});

test('a document past the size limit is refused unread', () => {
  write({ 'huge.geojson': '{"features": ['.padEnd(1000) });
  truncateSync(path('huge.geojson'), 200_000_001);
  expect(refusal(['huge.geojson'])).toMatch(/too large.*the limit is 200 MB/);
});
