export const MAX_LABEL_LENGTH = 30;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const SPACES = /[\s\p{Cc}]+/gu;

/** Typed text as it is kept: composed, on one line, with single spaces and none at its ends. */
export const tidyLabel = (text) => text.normalize('NFC').replace(SPACES, ' ').trim();

/**
 * Two labels are the same when their keys are: case, spacing, width and Unicode form don't count.
 * Unlike a search keyword, a label keeps its accents, punctuation and emoji.
 */
export function labelKey(text) {
  const plain = text.normalize('NFKC').replace(INVISIBLE, '');
  // Only by way of both cases do ẞ, ß and ss meet.
  return tidyLabel(plain.toLowerCase().toUpperCase());
}

/** @returns {'empty' | 'tooLong' | null} What is wrong with this text as a label, if anything. */
export function lengthProblem(text) {
  if (labelKey(text) === '') return 'empty';
  return [...tidyLabel(text)].length > MAX_LABEL_LENGTH ? 'tooLong' : null;
}
