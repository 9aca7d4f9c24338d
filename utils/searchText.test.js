import fc from 'fast-check';
import { foldText } from './searchText.js';

describe('foldText', () => {
  it.each([
    ['case and spacing', '  Ramen\tICHI ', 'ramen ichi'],
    ['accents', 'Phở Hòa Crêperie', 'pho hoa creperie'],
    ['letters with no decomposition', 'Đà Smørrebrød Straße Łódź', 'da smorrebrod strasse lodz'],
    ['every apostrophe', "Mom's Mom’s Mom`s Mom´s Mom＇s", 'moms moms moms moms moms'],
    ['full-width letters', 'ＰＩＺＺＡ　１２３', 'pizza 123'],
    ['half-width kana', 'ﾗｰﾒﾝ ｶﾞｽﾄ', 'ラーメン ガスト'],
    ['decomposed Hangul and kana', '라멘 ピザ'.normalize('NFD'), '라멘 ピザ'],
    ['punctuation', 'Tom & Jerry (강남점) #1', 'tom jerry 강남점 1'],
    ['trade marks', 'Subway™ Café®', 'subway cafe'],
  ])('evens out %s', (_kind, text, folded) => {
    expect(foldText(text)).toBe(folded);
  });

  it('leaves typed Hangul letters as they are', () => {
    expect(foldText('ㄱㅂㅊㄱ 김ㅂ ㄱㅏ')).toBe('ㄱㅂㅊㄱ 김ㅂ ㄱㅏ');
  });

  it.each(['(', '.*', '\\', '%', '🍕', '❤️', ' '])('leaves nothing of %j', (text) => {
    expect(foldText(text)).toBe('');
  });

  it('gives one result for every Unicode form of a text, and is stable', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const folded = foldText(text);
        expect(foldText(text.normalize('NFD'))).toBe(folded);
        expect(foldText(folded)).toBe(folded);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
