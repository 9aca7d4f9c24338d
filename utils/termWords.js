function pluralOf(word) {
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  return /(s|x|ch|sh)$/.test(word) ? `${word}es` : `${word}s`;
}

/** Folded text without its spaces, for comparisons that ignore spacing. */
export const squeeze = (folded) => folded.replaceAll(' ', '');

/**
 * Every spelling of the words in a term's comma-separated lists, plurals included. The lists are
 * written in folded form, which spares the first key typed the work of folding them.
 *
 * @param {...(string | undefined)} lists
 * @returns {string[]}
 */
export function spellingsOf(...lists) {
  return lists
    .flatMap((list) => list?.split(',') ?? [])
    .map((word) => word.trim())
    .flatMap((word) => (/[a-z]$/.test(word) ? [word, pluralOf(word)] : [word]));
}
