import { cpSync, existsSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { cafe, ndjson, PROJECT, setUpWorkspace } from './import/testing/workspace.js';

const { build, names, path, places, refusal, sources, spawn, write } = setUpWorkspace();

const ONE_CAFE = { 'one.ndjson': ndjson([cafe('Fixture One')]) };
const CREDIT = { title: 'Fixtures', attribution: 'A test', licence: 'CC0', year: 2024 };

describe('arguments', () => {
  test('--help explains the command and builds nothing', () => {
    expect(build(['--help'])).toMatch(/Usage: npm run places/);
    expect(existsSync(path('pack'))).toBe(false);
  });

  test.each([
    [['--colour'], /Unknown option '--colour'/],
    [['one.ndjson', '--category', 'bar'], /--category is one of restaurant, .*not "bar"/],
    [['one.ndjson', '--year', '24'], /--year is a year/],
    [['--credit', 'Me'], /no file is given/],
    [['absent.csv'], /absent\.csv: there is no such file/],
  ])('%j is refused', (args, message) => {
    expect(refusal(args)).toMatch(message);
  });

  test('through npm, paths are relative to where the command was typed', async () => {
    write(ONE_CAFE);
    const npm = (...args) => spawn('npm', ['--prefix', PROJECT, 'run', '-s', 'places', ...args]);
    expect(npm('--', 'one.ndjson', '--out', 'pack').status).toBe(0);
    expect(await names()).toEqual(['Fixture One']);
    expect(npm('absent.csv', '--year=2024').stderr).toMatch(/put -- before the options/);
  });
});

describe('NDJSON', () => {
  test('both record shapes are read, plain or gzipped, and nothing else is packed', async () => {
    const rated = cafe('Fixture Rated', { id: 'p1', rating: 4.4, ratingCount: 212 });
    const listed = cafe('시험카페', { nameEn: 'Fixture Listed', notable: true, lat: 37.57 });
    write({
      'data/rated.ndjson': ndjson([{ ...rated, source: 'fallback' }]),
      'data/listed.ndjson.gz': gzipSync(ndjson([listed])),
      'data/sources.json': JSON.stringify({ listed: CREDIT }),
      'data/notes.txt': 'Not places',
    });
    const output = build(['data']);
    expect(output).toMatch(/Packed 2 places/);
    expect(output).toMatch(/notes\.txt: not read/);
    expect(output).toMatch(/No credit or licence for rated\./);
    expect(await places()).toMatchObject([
      { name: 'Fixture Rated', rating: 4.4, ratingCount: 212 },
      { name: '시험카페', nameEn: 'Fixture Listed', notable: true },
    ]);
    expect(sources()).toMatchObject([{ id: 'listed', ...CREDIT, rows: 1 }, { id: 'rated' }]);
  });

  test('skipped rows are counted by reason, with their first line numbers', async () => {
    const rows = ndjson([
      ...['A', 'B', 'C'].map((letter) => cafe(`Fixture ${letter}`, { rating: 9 })),
      ...Array(6).fill(cafe(' ')),
      cafe('Fixture Clinic', { category: 'hospital' }),
      cafe('Fixture Nowhere', { lat: null }),
      cafe('Fixture Swapped', { lat: 126.978, lng: 37.5665 }),
    ]);
    const output = build(write({ 'mixed.ndjson': `${rows}\n{broken\nnull\n` }));
    expect(output).toContain('skipped 6: no name (lines 4, 5, 6, 7, 8, ...)');
    expect(output).toContain('skipped 1: not one of the six categories (line 10 has "hospital")');
    expect(output).toContain('skipped 1: no coordinates (line 11)');
    expect(output).toContain('skipped 1: latitude and longitude are swapped (line 12 has');
    expect(output).toContain('skipped 2: not a JSON object (lines 14, 15)');
    expect(output).toMatch(/rating left out of 3/);
    expect(output).toContain('11 rows skipped');
    expect((await places()).map(({ rating }) => rating)).toEqual([undefined, undefined, undefined]);
  });
});

describe('default inputs', () => {
  test('are the starter places, and the catalogue if there is one', async () => {
    expect(build([])).toMatch(/starter places \(there is no catalogue in no-catalogue\)/);
    expect(sources()).toMatchObject([{ id: 'starter', attribution: expect.any(String) }]);

    write({ 'catalogue/one.ndjson': ONE_CAFE['one.ndjson'] });
    const output = build([], { env: { PLACES_DIR: 'catalogue' } });
    expect(output).toMatch(/starter places and the catalogue in catalogue/);
    expect(sources().map(({ id }) => id)).toEqual(['starter', 'one']);
    expect(await names()).toContain('Fixture One');
  });
});

describe('the old pack', () => {
  test('stays after each kind of bad input, whose cause is named', async () => {
    build(write(ONE_CAFE));
    const many = ndjson(Array.from({ length: 99 }, (_, index) => cafe(`Fixture ${index}`)));
    const faults = [
      ['cut.ndjson', many.slice(0, -20), /truncated: line 99 stops/],
      ['cut.ndjson.gz', gzipSync(many).subarray(0, -30), /truncated: its gzip data ends/],
      ['swapped.ndjson', ndjson([cafe('F', { lat: 126.9, lng: 37.5 })]), /are swapped in 1 row/],
      ['metres.ndjson', ndjson([cafe('F', { lat: 451000, lng: 198000 })]), /projected.*WGS84/],
      ['empty.ndjson', '', /the file is empty/],
      ['list.xlsx', 'PK\x03\x04', /unknown format: this is a zip archive or an Excel workbook/],
      ['page.osm.pbf', '<!DOCTYPE html><title>404</title>', /unknown format: this is a web page/],
      ['notes.txt', 'Some words\n', /unknown format/],
    ];
    for (const [name, content, cause] of faults) {
      const message = refusal(['one.ndjson', ...write({ [name]: content })]);
      expect(message).toContain(`${name}: `);
      expect(message).toMatch(cause);
    }
    expect(await names()).toEqual(['Fixture One']);
  });

  test('is replaced whole on success, and no draft is left', async () => {
    build(write(ONE_CAFE));
    const paris = { lat: 48.8566, lng: 2.3522 };
    build(write({ 'two.ndjson': ndjson([cafe('Fixture Two', paris)]) }));
    expect(await names()).toEqual([]);
    expect(await names(paris)).toEqual(['Fixture Two']);
    expect(readdirSync(path('.')).sort()).toEqual(['one.ndjson', 'pack', 'two.ndjson']);
  });

  test.each([['diary.txt'], ['index.js']])('is not a folder that holds only %s', (name) => {
    write({ ...ONE_CAFE, [`pack/${name}`]: 'mine' });
    expect(refusal(['one.ndjson'])).toMatch(/pack is not a pack/);
    expect(readFileSync(path(`pack/${name}`), 'utf8')).toBe('mine');
  });
});

test('valid coordinates that are a known city when swapped need --trust-coordinates', async () => {
  const atSea = { lat: 2.3522, lng: 48.8566 };
  const files = write({ 'paris.ndjson': ndjson([cafe('Fixture Afloat', atSea)]) });
  expect(refusal(files)).toMatch(/look swapped.*Paris/);
  build([...files, '--trust-coordinates']);
  expect(await names(atSea)).toEqual(['Fixture Afloat']);
});

describe('--if-stale', () => {
  const row = (name) => `name,lat,lng\n${name},37.5665,126.978\n`;

  test("repeats a publisher's build only when its inputs change, and keeps it if they go", async () => {
    write({ 'own/a.csv': row('Fixture A') });
    build(['own', '--category', 'park', '--credit', 'A test']);
    expect(build(['--if-stale'])).toMatch(/^The pack in pack is up to date\.\n$/);

    write({ 'own/b.csv': row('Fixture B') });
    expect(build(['--if-stale'])).toMatch(/its inputs have changed/);
    expect(await places()).toMatchObject([{ category: 'park' }, { category: 'park' }]);
    expect(sources()).toMatchObject([{ attribution: 'A test' }, { attribution: 'A test' }]);

    rmSync(path(`pack/${readdirSync(path('pack')).find((name) => name.endsWith('.tile'))}`));
    expect(build(['--if-stale'])).toMatch(/it is incomplete/);

    rmSync(path('own/a.csv'));
    expect(build(['--if-stale'])).toMatch(/Keeping the pack.*a\.csv is gone/);
    rmSync(path('pack/inputs.json'));
    expect(build(['--if-stale'])).toMatch(/Keeping the pack.*no record/);
    expect(await names()).toEqual(['Fixture A', 'Fixture B']);
  });

  test('builds the default pack where there is none, and remembers PLACES_DIR', async () => {
    expect(build(['--if-stale'])).toMatch(/Packed/);
    write({ 'catalogue/one.ndjson': ONE_CAFE['one.ndjson'] });
    build(['--if-stale'], { env: { PLACES_DIR: 'catalogue' } });
    expect(await names()).toContain('Fixture One');
    expect(build(['--if-stale'], { env: { PLACES_DIR: '' } })).toMatch(/up to date/);
  });

  test('rebuilds when a table that shapes the pack changes', () => {
    const project = path('project');
    for (const part of ['package.json', 'scripts', 'services', 'utils', 'constants', 'data']) {
      cpSync(join(PROJECT, part), join(project, part), { recursive: true });
    }
    symlinkSync(join(PROJECT, 'node_modules'), join(project, 'node_modules'), 'junction');
    build(write(ONE_CAFE), { project });

    const table = 'project/constants/foods.js';
    write({ [table]: `${readFileSync(path(table))}// Edited\n` });
    expect(build(['--if-stale'], { project })).toMatch(/the code that builds it has changed/);
    expect(build(['--if-stale'], { project })).toMatch(/up to date/);
  });
});
