import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BUSAN, NAMED_PLACES, OPEN_SEA, SEOUL } from '../test/places.js';
import { scatter } from '../test/scatter.js';
import { seededRandom } from '../utils/random.js';
import { rankPlaces } from '../utils/ranking.js';
import { createPacker } from './pack/packer.js';

const root = mkdtempSync(join(tmpdir(), 'nearby-'));
const at = ({ lat, lng }) => `--at=${lat},${lng}`;
const node = (...args) => spawnSync(process.execPath, args, { encoding: 'utf8', maxBuffer: 1e8 });

async function writePack() {
  const dir = mkdtempSync(join(root, 'pack-'));
  const packer = createPacker();
  [...NAMED_PLACES, NAMED_PLACES[0]].forEach(packer.add);
  const cities = [
    { id: 'busan', ...BUSAN },
    { id: 'sea', ...OPEN_SEA },
  ];
  return { dir, counts: await packer.write(dir, { cities, inputs: { path: 'private' } }) };
}

let pack;
beforeAll(async () => (pack = await writePack()));
afterAll(() => rmSync(root, { recursive: true }));

const nearby = (...args) => node('scripts/nearby.js', '--pack', pack.dir, ...args);
const namesOf = (...args) => JSON.parse(nearby(...args, '--json').stdout).map(({ name }) => name);

function expectRefusal({ status, stdout, stderr }, words) {
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/^.+\n$/);
  expect(stderr).toContain(words);
}

test('the packer counts its work, keeps covered cities, and keeps its inputs out of the bundle', () => {
  expect(pack.counts).toMatchObject({ places: NAMED_PLACES.length, merged: 1, tiles: 1 });
  expect(readdirSync(pack.dir)).toEqual(['index.js', 'inputs.json', 'manifest.json', 't0.tile']);
  const manifest = readFileSync(join(pack.dir, 'manifest.json'), 'utf8');
  expect(JSON.parse(manifest).cities).toEqual([{ id: 'busan', ...BUSAN }]);
  expect(manifest).not.toContain('private');
});

test('a pack large enough for several threads holds every row', () => {
  const rows = scatter(SEOUL, 17_000, 9000, seededRandom(1));
  const [input, out] = [join(root, 'rows.ndjson'), join(root, 'large')];
  writeFileSync(input, rows.map((row) => JSON.stringify(row)).join('\n'));
  expect(node('scripts/places.js', input, '--out', out).status).toBe(0);
  const expected = rankPlaces(rows, SEOUL, 10, 'distance').map(({ name }) => name);
  expect(namesOf(at(SEOUL), '--radius', '10', '--pack', out).join()).toBe(expected.join());
});

test('--json obeys the categories, the keyword, the sort and the limit', () => {
  const ramen = ['--categories', 'restaurant,cafe', '--keyword', 'ramen'];
  expect(namesOf(at(SEOUL), ...ramen)).toEqual(['Ramen Ichi', '하카타라멘']);
  expect(namesOf(at(BUSAN), '--sort', 'suggested', '--limit', '1')).toEqual(['Seaside Coffee']);
  expect(namesOf('--at=-30,-40')).toEqual([]);
});

test('the table shows the rows, then the total and the radius that was used', () => {
  const lines = nearby(at(BUSAN), '--radius', '11', '--limit', '1').stdout.trimEnd().split('\n');
  expect(lines).toEqual([
    expect.stringMatching(/^Distance +Category .*Rating +Name$/),
    expect.stringMatching(/^200 m +restaurant .*3\.1 \(4\) +Harbour Noodles$/),
    '2 places within 10 km, the first 1 shown',
  ]);
});

test.each([
  [[], '--at'],
  [['--at=37.5,'], '--at'],
  [['--at=126.978,37.5665'], '-90 to 90'],
  [['--at', '-16.8,179'], '--at='],
  [['--at=1,1', '--radius', 'far'], '--radius'],
  [['--at=1,1', '--categories', 'cafe,bar'], '"bar"'],
  [['--at=1,1', '--sort', 'best'], '--sort'],
  [['--at=1,1', '--limit', '1.5'], '--limit'],
  [['--at=1,1', '--radios', '3'], '--radios'],
  [['--at=1,1', '--pack', 'nowhere'], 'no pack'],
])('%j gets one line about %s', (args, words) => expectRefusal(nearby(...args), words));

test('a damaged pack gets one line, and no list', async () => {
  const { dir } = await writePack();
  const search = () => nearby(at(SEOUL), '--pack', dir);
  writeFileSync(join(dir, 't0.tile'), 'x');
  expectRefusal(search(), 'damaged');
  rmSync(join(dir, 't0.tile'));
  expectRefusal(search(), 't0.tile');
  writeFileSync(join(dir, 'manifest.json'), '{');
  expectRefusal(search(), 'Rebuild');
});

test('the benchmark says that it needs the catalogue, and no JIT', () => {
  const { status, stderr } = node('--jitless', 'scripts/bench.js', '--pack', pack.dir);
  expect(status).toBe(1);
  expect(stderr).toContain('needs a pack of the catalogue');
  expectRefusal(node('scripts/bench.js'), '--jitless');
});
