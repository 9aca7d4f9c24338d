const LATIN_LETTER = /\p{Script=Latin}/u;

const isLatin = (char) =>
  char !== undefined && (char < '\x80' ? char >= 'a' : char < '\u2000' && LATIN_LETTER.test(char));

const splitsLatinWord = (text, at) => isLatin(text[at]) && isLatin(text[at - 1]);

/**
 * Finds many phrases in folded text in one pass. A phrase never starts or ends inside a Latin word.
 * Korean and Japanese are written without spaces, so there it may.
 *
 * @template T
 * @param {Iterable<[string, T]>} entries Folded phrases, each with what it stands for.
 * @returns {(text: string) => {start: number, end: number, value: T}[]} Matches from left to right.
 */
export function createPhraseFinder(entries) {
  const createNode = () => ({ next: new Map(), values: new Set() });
  const root = createNode();
  for (const [phrase, value] of entries) {
    let node = root;
    for (const char of phrase.split('')) {
      if (!node.next.has(char)) node.next.set(char, createNode());
      node = node.next.get(char);
    }
    node.values.add(value);
  }

  return (text) => {
    const matches = [];
    for (let start = 0; start < text.length; start++) {
      if (splitsLatinWord(text, start)) continue;
      let node = root;
      for (let end = start + 1; (node = node.next.get(text[end - 1])); end++) {
        if (node.values.size === 0 || splitsLatinWord(text, end)) continue;
        for (const value of node.values) matches.push({ start, end, value });
      }
    }
    return matches;
  };
}
