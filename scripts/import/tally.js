const EXAMPLES = 5;
const MAX_VALUE_LENGTH = 40;

export const count = (number, noun) =>
  `${number.toLocaleString('en-US')}${noun ? ` ${noun}${number === 1 ? '' : 's'}` : ''}`;

/** Counts one file's faulty rows by reason, and remembers the first few of each. */
export class Tally {
  #reasons = new Map();
  total = 0;

  /** @param {string} unit What a numbered position in the file is: a line, or an item. */
  constructor(unit) {
    this.unit = unit;
  }

  /**
   * @param {string} reason
   * @param {number | string} where A position, or an OpenStreetMap id.
   * @param {string} [value] What the row had.
   */
  add(reason, where, value) {
    if (!this.#reasons.has(reason)) this.#reasons.set(reason, { rows: 0, first: [], value });
    const entry = this.#reasons.get(reason);
    entry.rows += 1;
    if (entry.first.length < EXAMPLES) entry.first.push(where);
    this.total += 1;
  }

  rowsWith(reason) {
    return this.#reasons.get(reason)?.rows ?? 0;
  }

  /** Such as `lines 4, 9; the first has "hospital"`. */
  examplesOf(reason) {
    const { rows, first, value } = this.#reasons.get(reason);
    const unit = typeof first[0] === 'number' ? `${this.unit}${rows > 1 ? 's' : ''} ` : '';
    const places = `${unit}${first.join(', ')}${rows > first.length ? ', ...' : ''}`;
    if (!value) return places;
    return `${places}${rows > 1 ? '; the first' : ''} has "${value.slice(0, MAX_VALUE_LENGTH)}"`;
  }

  /** One line for each reason, the commonest first. */
  lines() {
    return [...this.#reasons]
      .sort(([, a], [, b]) => b.rows - a.rows)
      .map(([reason, { rows }]) => `${count(rows)}: ${reason} (${this.examplesOf(reason)})`);
  }
}
