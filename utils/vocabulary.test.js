import { assemble, disassemble } from 'es-hangul';
import { CATEGORIES } from '../constants/categories.js';
import { FOODS } from '../constants/foods.js';
import { PLACE_TYPES } from '../constants/placeTypes.js';
import { foldText } from './searchText.js';
import { spellingsOf } from './termWords.js';
import { readKeyword, tagLabel, tagOfWord, TAGS } from './vocabulary.js';

/** What a field holds after each key, from the second on. */
function stagesOf(word) {
  const keys = [...disassemble(word)];
  const shown = (pressed) => (/[ㄱ-ㅣ]/.test(pressed[0]) ? assemble(pressed) : pressed.join(''));
  return keys.slice(1).map((_key, index) => shown(keys.slice(0, index + 2)));
}

describe('readKeyword', () => {
  it.each([
    [
      'ramen',
      ['ramen', ' RAMEN ', '라멘', '라면', 'ラーメン', 'ｒａｍｅｎ', '라멘'.normalize('NFD')],
    ],
    ['tacos', ['Taco', 'Tacos', '타코']],
    ['sandwich', ['sandwich', 'Sandwiches']],
    ['bakery', ['bakeries', '빵집', '베이커리']],
    ['hot_dog', ['hot dog', 'hotdogs', 'Hot-Dog']],
    ['fish_and_chips', ['fish & chips', "fish 'n' chips"]],
    ['tonkatsu', ['돈까스', '돈가스', 'とんかつ']],
  ])('reads every spelling of %s as that food', (id, spellings) => {
    for (const text of spellings) expect(readKeyword(text)).toEqual({ tags: [id], isFood: true });
  });

  it('reads each label the same in both languages', () => {
    for (const { id, label, within = [] } of [...FOODS, ...PLACE_TYPES]) {
      const reading = readKeyword(label.en);
      expect([id, readKeyword(label.ko)]).toEqual([id, reading]);
      expect([id, ...within]).toContain(reading.tags[0]);
    }
  });

  it('lists every word in folded form', () => {
    const words = [...FOODS, ...PLACE_TYPES].flatMap((term) =>
      spellingsOf(term.words, term.vague, term.clues, term.chains, term.unless, term.leads),
    );
    expect(words.filter((word) => word === '' || foldText(word) !== word)).toEqual([]);
  });

  it('gives no word two meanings', () => {
    const stolen = [...FOODS, ...PLACE_TYPES].flatMap(({ id, words, vague }) =>
      spellingsOf(words, vague).filter((word) => tagOfWord(word) !== id),
    );
    expect(stolen).toEqual([]);
  });

  it('reads categories and types as tags that leave names searchable', () => {
    expect(TAGS).toEqual(expect.arrayContaining(CATEGORIES));
    expect(readKeyword('카페')).toEqual({ tags: ['cafe'], isFood: false });
    expect(readKeyword('Parks')).toEqual({ tags: ['park'], isFood: false });
    expect(readKeyword('궁')).toEqual({ tags: ['palace'], isFood: false });
  });

  it.each([
    ['pizza', 'pizza'],
    ['thai food', 'thai'],
    ['라멘', 'ramen'],
    ['피자집', 'pizza'],
    ['돈까스', 'tonkatsu'],
    ['와플', 'waffle'],
    ['닭갈비', 'dakgalbi'],
  ])('keeps the food at every key on the way to %s', (word, id) => {
    expect(stagesOf(word).filter((stage) => !readKeyword(stage).tags.includes(id))).toEqual([]);
  });

  it('leaves a partly typed word searchable as text', () => {
    expect(readKeyword('piz')).toEqual({ tags: ['pizza'], isFood: false });
  });

  it.each([
    '',
    ' ',
    'p',
    'ㄹ',
    '(',
    '🍕',
    'starb',
    'McDonalds',
    'pizza hut',
    '김밥 천국',
    'constructor',
  ])('finds no tag in %j', (text) => {
    expect(readKeyword(text)).toEqual({ tags: [], isFood: false });
  });
});

describe('tagLabel', () => {
  it('names a tag in both languages, and nothing else', () => {
    expect(tagLabel('sushi')).toEqual({ en: 'Sushi', ko: '초밥' });
    expect(tagLabel('no_such_tag')).toBeUndefined();
  });
});
