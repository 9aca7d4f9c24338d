import { packInMemory } from '../../test/memorySource.js';
import { BUSAN, placeAt, SEOUL } from '../../test/places.js';
import { scatter } from '../../test/scatter.js';
import { seededRandom } from '../../utils/random.js';
import { TILE_ROWS } from '../../utils/search/tileFormat.js';
import { createPlacesSource } from './placesSource.js';

const random = seededRandom(3);
const pack = packInMemory([BUSAN, SEOUL].flatMap((city) => scatter(city, TILE_ROWS, 5000, random)));
const [inBusan, inSeoul] = [BUSAN, SEOUL].map((city) => ({ ...city, radiusKm: 10 }));
const totalOf = async (source, query) => (await source.area(query)).from(query).total;

function watched(options) {
  const readTile = jest.fn(pack.readTile);
  return { readTile, source: createPlacesSource({ ...pack, readTile, ...options }) };
}

describe('loading', () => {
  test('reads only the tiles that a search touches, and each once', async () => {
    const { source, readTile } = watched();
    await Promise.all([source.area(inSeoul), source.area(inSeoul)]);
    await source.area(inSeoul);
    expect(readTile).toHaveBeenCalledTimes(1);
  });

  test('forgets tiles past the budget, while an area still answers', async () => {
    const { source, readTile } = watched({ budgetBytes: pack.manifest.tiles[0].bytes * 1.5 });
    const area = await source.area(inSeoul);
    await source.area(inBusan);
    await source.area(inBusan);
    expect(readTile).toHaveBeenCalledTimes(2);
    expect(area.from(SEOUL).total).toBe(TILE_ROWS);
    await source.area(inSeoul);
    expect(readTile).toHaveBeenCalledTimes(3);
  });

  test('rejects while a tile is missing, and tries again', async () => {
    const { source, readTile } = watched();
    readTile.mockRejectedValueOnce(new Error('No such file'));
    await expect(source.search(inSeoul)).rejects.toThrow('No such file');
    expect(await totalOf(source, inSeoul)).toBe(TILE_ROWS);
  });

  test('takes bytes at any offset of their buffer', async () => {
    const readTile = async (name) => Uint8Array.of(0, ...pack.files.get(name)).subarray(1);
    expect(await totalOf(createPlacesSource({ ...pack, readTile }), inSeoul)).toBe(TILE_ROWS);
  });
});

describe('a damaged tile rejects', () => {
  test.each([
    ['empty', () => new Uint8Array(0)],
    ['cut short', (bytes) => bytes.slice(0, -8)],
    ['zeroed from the middle', (bytes) => bytes.slice().fill(0, bytes.length / 2)],
    ['a web page', (bytes) => new Uint8Array(bytes.length).fill(0x3c)],
    ['swapped', (bytes) => [...pack.files.values()].find((other) => other !== bytes)],
  ])('when it is %s', async (_, damage) => {
    const readTile = async (name) => damage(pack.files.get(name));
    const source = createPlacesSource({ ...pack, readTile });
    await expect(source.search(inSeoul)).rejects.toThrow('damaged');
    await expect(source.explainEmpty(inSeoul)).rejects.toThrow('damaged');
  });

  const small = (name) => packInMemory([placeAt(SEOUL, [0, 0], name, 'cafe')]);

  test('when it is of the same size, from another build', async () => {
    const source = createPlacesSource({ ...small('Abc'), readTile: small('Cba').readTile });
    await expect(source.search(inSeoul)).rejects.toThrow('checksum');
  });

  test('whichever byte has a bit flipped', async () => {
    const { manifest, files } = small('Abc');
    const [bytes] = files.values();
    for (let at = 0; at < bytes.length; at++) {
      const readTile = async () =>
        bytes.map((byte, i) => (i === at ? byte ^ (1 << (at % 8)) : byte));
      await expect(createPlacesSource({ manifest, readTile }).area(inSeoul)).rejects.toThrow(
        'damaged',
      );
    }
  });
});

test('a pack of another format is refused, with the remedy', () => {
  const manifest = { ...pack.manifest, format: 0 };
  expect(() => createPlacesSource({ ...pack, manifest })).toThrow('npm run places');
});

test("a pack keeps its meaning when the app's tables were in another order", async () => {
  let older;
  jest.isolateModules(() => {
    require('../../constants/categories.js').CATEGORIES.reverse();
    require('../../utils/vocabulary.js').TAGS.reverse();
    older = require('../../test/memorySource.js').packInMemory([
      placeAt(SEOUL, [0, 0], 'Ichi', 'restaurant', { cuisine: 'ramen' }),
      placeAt(SEOUL, [99, 0], 'Green', 'park'),
    ]);
  });
  expect(older.manifest.tags).not.toEqual(pack.manifest.tags);
  expect(older.manifest.categories).not.toEqual(pack.manifest.categories);

  const search = (more) => createPlacesSource(older).search({ ...inSeoul, ...more });
  const ichi = { name: 'Ichi', category: 'restaurant', label: 'ramen' };
  expect(await search({ keyword: 'ramen' })).toMatchObject([ichi]);
  expect(await search({ categories: ['park'] })).toMatchObject([{ name: 'Green' }]);
});
