import { gzipSync } from 'node:zlib';
import { setUpWorkspace } from '../testing/workspace.js';

const { build, names, places, refusal, sources, write } = setUpWorkspace();

const HEADER = 'name,category,lat,lng\n';

/** The syllables that these tests use, and their codes. 똠 is in CP949 and not in EUC-KR. */
const SYLLABLES = '시험똠방상호명분류경도위카페뒤늦게';
const CODES = Buffer.from(
  'bdc3c7e88c63b9e6bbf3c8a3b8edbad0b7f9b0e6b5b5c0a7c4abc6e4b5dab4cab0d4',
  'hex',
);

function cp949(text) {
  const codeOf = (syllable) => {
    const start = SYLLABLES.indexOf(syllable) * 2;
    return CODES.toString('latin1', start, start + 2);
  };
  return Buffer.from(text.replace(/[가-힣]/g, codeOf), 'latin1');
}

test('the way in which a table was saved changes nothing', async () => {
  const plain = (name) => `${HEADER}${name},cafe,37.5665,126.978\n`;
  const forms = {
    'Fixture Café': plain,
    'Fixture BOM': (name) => `\ufeff${plain(name).replaceAll('\n', '\r\n')}`,
    'Fixture CR': (name) => plain(name).replaceAll('\n', '\r').trimEnd(),
    'Fixture Case': (name) => `NAME, Category ,Latitude (WGS84),LON\n${name},Cafés,37.5665,126.978`,
    'Fixture Commas': (name) => `name;category;lat;lng\n${name};cafe;37,5665;126,978\n`,
    'Fixture, Quoted': (name) => `${HEADER}"${name}",cafe,"37,5665","126,978"\n`,
    'Fixture "Bare" Quotes': plain,
    'Fixture Tabs': (name) => `name\tnote\tcategory\tlat\tlng\n${name}\t\tcafe\t37.5665\t126.978\n`,
    'Fixture Title': (name) => `[2024] Cafes; "a list\n\n${plain(name).replace('\n', '\n,,,\n\n')}`,
    'Fixture Compass': (name) => `${HEADER}${name},cafe,37.5665° N,126.978° E\n`,
    'Fixture Müller': (name) => Buffer.from(plain(name), 'latin1'),
    'Fixture Gzip': (name) => gzipSync(plain(name)),
    '시험 유니코드': (name) => Buffer.from(`\ufeff${plain(name)}`, 'utf16le'),
    '시험 자모': (name) => `이름,분류,위도,경도\n${name},카페,37.5665,126.978\n`.normalize('NFD'),
    '시험 똠방': (name) => cp949(`상호명,분류,경도,위도\n${name},카페,126.978,37.5665`),
    '시험 뒤늦게': (name) => cp949(plain(`${'\n'.repeat(70_000)}${name}`)),
  };
  const files = Object.entries(forms).map(([name, save], index) => [`${index}.csv`, save(name)]);
  expect(build(write(Object.fromEntries(files)))).toContain('0 rows skipped');
  expect(await names()).toEqual(Object.keys(forms).sort());
  for (const place of await places()) {
    expect(place.category).toBe('cafe');
    expect(place.distanceM).toBeLessThan(2);
  }
});

test('--category covers a file with no such column, and the options credit it', async () => {
  const files = write({ 'markets.csv': '시장명,위도,경도\n시험시장,37.5665,126.978\n' });
  expect(refusal(files)).toMatch(/no category.*pass --category/);
  build([...files, '--category=Shopping', '--credit=A test', '--licence=CC0', '--year=2024']);
  expect(await places()).toMatchObject([{ name: '시험시장', category: 'shopping' }]);
  expect(sources()).toMatchObject([{ attribution: 'A test', licence: 'CC0', year: 2024 }]);
});

test("Korea's store list gives its eateries and shops, and nothing else", async () => {
  const stores = [
    '상가업소번호,상호명,지점명,상권업종대분류명,상권업종중분류명,상권업종소분류명,경도,위도',
    'A1,시험국밥,시청점,음식,한식,국/탕/찌개류,126.978,37.567',
    'A2,시험뷔페,,음식,구내식당·뷔페,뷔페,126.978,37.568',
    'A3,시험베이커리,,음식,기타 간이,빵/도넛,126.978,37.569',
    'A4,시험책방,,소매,오락용품 소매,서점,126.978,37.570',
    'A5,시험호프,,음식,주점,생맥주 전문,126.978,37.571',
    'A6,시험급식,,음식,구내식당·뷔페,구내식당,126.978,37.572',
    'A7,시험약국,,소매,의약·화장품 소매,약국,126.978,37.573',
    'A8,시험스터디,,예술·스포츠,도서관·사적지,독서실/스터디 카페,126.978,37.574',
  ];
  const output = build([...write({ 'stores.csv': stores.join('\n') }), '--category=park']);
  expect(output).toContain('skipped 4: not one of the six categories (lines 6, 7, 8, 9;');
  expect((await places()).map(({ name, category }) => [name, category])).toEqual([
    ['시험국밥 시청점', 'restaurant'],
    ['시험뷔페', 'restaurant'],
    ['시험베이커리', 'cafe'],
    ['시험책방', 'shopping'],
  ]);
});

test('line numbers count titles, blank rows and line breaks inside cells', async () => {
  const table = [
    'A title',
    'name,category,lat,lng,rating,reviews',
    '"Fixture\r\nTwo Lines",cafe,37.5665,126.978,"4,5","1,212"',
    '',
    'Fixture Nowhere,cafe,,,,',
    'Fixture Shifted,cafe,37,5665,126,978,,',
  ];
  const output = build(write({ 'a.csv': table.join('\r\n') }));
  expect(output).toContain('no coordinates (line 6)');
  expect(output).toMatch(/more cells than the header.*\(line 7\)/);
  expect(await places()).toMatchObject([
    { name: 'Fixture Two Lines', rating: 4.5, ratingCount: 1212 },
  ]);
});

test.each([
  ['a missing column', 'name,lat,address\nF,37.5,Seoul\n', /no column for longitude.*address/],
  ['a cut row', `${HEADER}F,cafe,37.5,127\nG,cafe,37.`, /truncated: its last row, line 3/],
  ['a cut quote', `${HEADER}F,cafe,37.5,127\n"G, caf`, /line 3 is never closed.*truncated/],
  ['a stray quote', `${HEADER}"F,cafe,37.5,127\n"G",cafe,37.5,127\n`, /line 2 is never closed/],
  ['metres', 'name,x,y\nF,198056.4,451885.3\n', /projected.*line 2 has "451885.3, 198056.4"/],
])('%s is named as the cause', (_, content, cause) => {
  expect(refusal(write({ 'a.csv': content }))).toMatch(cause);
});
