import { foldText } from '../searchText.js';
import { INITIALS, splitClusters } from './hangul.js';

/** Ends each name in a row's text. Like a space, it sorts below every letter and digit. */
export const NAME_END = '\n';

/** The order of a row's names. Any after these are searched, but never shown. */
export const NAME_SLOTS = ['name', 'romanised', 'nameEn', 'nameKo'];

/** What names and keywords are both reduced to before they meet. */
export const foldForSearch = (text) => splitClusters(foldText(text));

/**
 * A name as it is searched: folded, with a capital on each Latin word. The capital lets a search
 * jump from word to word, and makes most keys equal to their name, which then needs no bytes.
 */
export function keyOf(name) {
  return foldForSearch(name).replace(/\p{Script=Latin}+/gu, (word) =>
    word[0] <= 'z' ? word[0].toUpperCase() + word.slice(1) : word,
  );
}

/** The one byte that stands for an initial consonant in a row's `initials`: ㄱ is `a`. */
export const codeOfInitial = (initial) => String.fromCharCode(0x61 + INITIALS.indexOf(initial));
