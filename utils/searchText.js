// Dropped outright, so "Mom's" is "moms" and "Subway™" is not "subwaytm".
const SILENT = /['`´‘’ʻʼ′＇｀™℠\u00ad\u200b-\u200d\ufe00-\ufe0f]/g;

// Normalising would turn typed letters such as ㄱㅂ into the joining forms used inside syllables.
const ALL_BUT_HANGUL_LETTERS = /[^\u3131-\u318e]+/g;

// Kana voicing marks and the vowel signs of other scripts lie outside this block, and stay.
const ACCENTS = /[\u0300-\u036f]/g;

const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', ς: 'σ' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;

/**
 * The one form in which names and keywords are compared: lower case, no accents or apostrophes,
 * normal width, composed Hangul and kana, and one space between words. Text with no letter or
 * digit folds to the empty string.
 *
 * @param {string} text
 * @returns {string}
 */
export function foldText(text) {
  return text
    .replace(SILENT, '')
    .replace(ALL_BUT_HANGUL_LETTERS, (run) => run.normalize('NFKD'))
    .toLowerCase()
    .replace(SILENT, '')
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFC')
    .replace(SEPARATORS, ' ')
    .trim();
}
