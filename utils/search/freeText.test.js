import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { createMemorySource } from '../../test/memorySource.js';
import { placeAt, SEOUL } from '../../test/places.js';

// Sights, so that no food's tag finds them and only their names can.
function sourceOf(names) {
  const rows = names.map((name, at) => ({
    ...placeAt(SEOUL, [(at % 12) * 400, Math.floor(at / 12) * 400], '', 'sight'),
    ...(typeof name === 'string' ? { name } : name),
  }));
  const source = createMemorySource(rows);
  return (keyword) => source.search({ ...SEOUL, radiusKm: 10, keyword });
}

const namesFound = async (search, keyword) => (await search(keyword)).map(({ name }) => name);

test.each([
  ['case and stray spaces', '  zORBA ', ['Zorba', 'ZORBA HALL'], []],
  ['the start of any word', 'starb', ['Starbucks', 'Old Starboard'], ['Mustarbo']],
  ['a space left out', 'sushigo', ['Sushi Go', 'Sushi-Go'], []],
  ['a space put in', 'sushi go', ['Sushigo'], ['Sushi Ago']],
  ['short text ending with a word', 'kfz', ['K F Z', 'K.F.Z.'], ['K Fzone']],
  ['short text straddling words', 'lea', ['Leaf'], ['Le Ami']],
  ['words in any order', 'zorba old', ['Old Town Zorba'], ['Zorba', 'Bold Zorba']],
  ['apostrophes', 'moms touch', ["Mom's Touch", 'Mom’s Touch'], []],
  ['a curly apostrophe', 'Mom’s', ["Mom's Touch"], ['Mom']],
  ['accents', 'hoa', ['Phở Hòa'], ['Whoa']],
  ['accents typed', 'zürich', ['Zurich'], []],
  ['full-width letters', 'ｚｏｒｂａ', ['Zorba', 'ＺＯＲＢＡ'], []],
  ['Latin after Hangul', 'zorba', ['우리ZORBA'], []],
  ['numbers', '25', ['GS25', '25시'], ['125 Main']],
  ['Cyrillic word starts', 'мир', ['Новый Мир'], ['Памир']],
  ['inside Korean names', '누리', ['온누리당', '누리'], ['비누 리본', '누 리본']],
  ['inside Japanese names', 'さくら', ['京都さくら亭'], ['あさ くらや', 'ざくら']],
  ['inside Chinese names', '龍山', ['艋舺龍山寺'], ['九龍 山莊']],
  ['Korean spacing put in', '김밥 천국', ['김밥천국', '천국의 김밥'], ['김밥나라']],
  ['Korean spacing left out', '김밥천국', ['김밥 천국', '종로김밥 천국점'], []],
  ['one syllable from the word before', '피자판', [], ['커피 자판기']],
  ['decomposed Hangul', '누리'.normalize('NFD'), ['온누리', '누리집'.normalize('NFD')], []],
  ['initial consonants', 'ㄱㅂㅊㄱ', ['김밥천국', '종로 김밥 천국'], ['김밥나라', '김밥2천국']],
  ['initials that a keyboard joined', 'ㅄ', ['부산', '큰버스'], ['사부']],
  ['initials among syllables', 'ㄱ밥ㅊ', ['김밥천국'], ['김방천']],
  ['letters that stand in a name', 'ㅋㅋ', ['ㅋㅋ상회', '쿠키'], ['쿠폰']],
  ['romanisation', 'gyeongbokgung', ['경복궁', { name: '경복궁 뜰', nameEn: 'Yard' }], []],
  ['romanisation as pronounced', 'jongno', ['종로 5가'], []],
  [
    'every name',
    'zorba',
    [
      { name: 'A', nameEn: 'Zorba' },
      { name: 'B', nameKo: 'zorba' },
    ],
    [],
  ],
  ['no match across two names', 'zorba', [], [{ name: 'Zor', nameEn: 'Ba' }]],
  ['an unfinished syllable', '누르', ['누른', '누릐'], ['누리']],
  ['a finished syllable', '누르 ', ['누르다'], ['누른']],
  ['a consonant that may move on', '눌', ['눌림', '누리', '눍'], ['누비', '누']],
  ['a twelve-key vowel stroke', '누ㄹㆍ', ['누러'], ['누비']],
  ['a bracket', '(', ['A (B)'], ['A B']],
  ['a pattern', '.*', ['A.*'], ['A.', 'B*']],
  ['a backslash', '\\', ['A\\B'], ['A']],
  ['a percent sign', '%', ['100%'], ['100']],
  ['an emoji', '🦊', ['🦊', 'Den 🦊'], ['Den', '🦁']],
  ['half of an emoji', '\ud83e', [], ['🦊']],
])('%s: %s', async (_, keyword, finds, misses) => {
  const search = sourceOf([...finds, ...misses, 'Other']);
  const expected = finds.map((name) => name.name ?? name);
  expect(await namesFound(search, keyword)).toEqual(expected);
});

test('a blank keyword is no keyword', async () => {
  expect(await sourceOf(['A', 'B'])('  ')).toHaveLength(2);
});

test.each(['김봉천국', '왕과의 닭싸움', '달걀 삶기', '값싼 가방', '휘영청 뜰'])(
  '%s is found after every key press',
  async (name) => {
    const search = sourceOf([name, 'Other']);
    const keys = [...disassemble(name)];
    for (let count = 1; count <= keys.length; count++) {
      const typed = keys
        .slice(0, count)
        .join('')
        .split(' ')
        .map((word) => word && assemble([...word]))
        .join(' ');
      expect([typed, await namesFound(search, typed)]).toEqual([typed, [name]]);
    }
  },
);

test('only a Korean name with no English one shows its romanisation', async () => {
  const places = await sourceOf(['GS종로(본점)', { name: '종로', nameEn: 'Bell Street' }, '上野'])(
    '',
  );
  expect(places.map(({ romanised }) => romanised)).toEqual([
    'GS Jongno(Bonjeom)',
    undefined,
    undefined,
  ]);
});

test('any name, as it is shown, finds its place', async () => {
  const pieces = [..."aZé7ßþ'&(.· ㄱㅄㅏㆍ값나ー東ぱяไ™🦊İ", '우동', 'Pizza', '수시', 'ｶﾞ'];
  const texts = fc.oneof(
    fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 6 }).map((p) => p.join('')),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }),
  );
  const names = fc.sample(texts, { seed: 1, numRuns: 180 }).filter((name) => name.trim());
  const search = sourceOf([...names, '수시', 'Pizza']);
  for (const { id, name, romanised = name } of await search('')) {
    for (const shown of [name, romanised]) {
      expect([shown, (await search(shown)).some((place) => place.id === id)]).toEqual([
        shown,
        true,
      ]);
    }
  }
});
