import { CITY_HALL, setUpWorkspace } from '../testing/workspace.js';
import { writeExtract } from '../testing/writeExtract.js';

const { build, places, refusal, sources, write } = setUpWorkspace();

// Node ids have outgrown 32 bits.
const FAR_ID = 12_000_000_000;
const cafeTags = { amenity: 'cafe', name: '시험카페', 'name:en': 'Fixture Cafe', wikidata: 'Q1' };

const EXTRACT = writeExtract(
  [
    { id: 1, ...CITY_HALL, tags: cafeTags },
    { id: 2, lat: 37.57, lng: 126.98, tags: { amenity: 'cafe' } },
    { id: 3, lat: 37.58, lng: 126.99, tags: { amenity: 'bench' } },
  ],
  [{ id: FAR_ID, lat: 37.6, lng: 127.02 }],
  [
    { id: 1, refs: [2, 3, 999, 2], tags: { tourism: 'museum', name: 'Fixture Way' } },
    { id: 2, refs: [2, 3] },
    { id: 3, refs: [3, FAR_ID] },
    { id: 4, refs: [998, 999], tags: { leisure: 'park', name: 'Fixture Over The Edge' } },
  ],
  [
    {
      id: 1,
      members: [2, 3, 999].map((ref) => ({ type: 'way', ref })),
      tags: { leisure: 'park', name: 'Fixture Relation' },
    },
  ],
);

const at = (lat, lng) => ({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });

test('nodes, ways and relations become places', async () => {
  const output = build(write({ 'town.osm.pbf': EXTRACT }));
  expect(output).toContain('skipped 1: no name (node/2)');
  expect(output).toContain('skipped 1: outline is not in the file (way/4)');
  expect(output).toContain('2 rows skipped');
  expect(await places()).toMatchObject([
    { name: '시험카페', nameEn: 'Fixture Cafe', notable: true, ...at(37.5665, 126.978) },
    { name: 'Fixture Way', category: 'museum', ...at(37.575, 126.985) },
    { name: 'Fixture Relation', category: 'park', ...at(37.585, 127) },
  ]);
});

test("another file's credit never replaces OpenStreetMap's", () => {
  const files = write({
    'town.osm.pbf': EXTRACT,
    'own.csv': 'name,category,lat,lng\nFixture,park,37.5,127\n',
  });
  build([...files, '--credit', 'A test', '--licence', 'CC0', '--year', '2020']);
  expect(sources()).toMatchObject([
    { attribution: '© OpenStreetMap contributors', licence: 'ODbL-1.0', year: 2024 },
    { attribution: 'A test', licence: 'CC0', year: 2020 },
  ]);
});

test.each([
  ['truncated', EXTRACT.subarray(0, -10)],
  ['damaged', Buffer.from(EXTRACT).fill(0, EXTRACT.length - 20)],
])('a %s extract is named as such', (cause, bytes) => {
  expect(refusal(write({ 'town.osm.pbf': bytes }))).toContain(cause);
});
