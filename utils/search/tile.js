import { NAME_END, NAME_SLOTS } from './keys.js';
import { addRows, hasRow } from './masks.js';
import { RowLists } from './rowLists.js';
import { BLOCK_ROWS, FLAGS, readColumns, TILE_ROWS } from './tileFormat.js';

/**
 * @typedef {object} Place
 * @property {string} id Unique in its pack.
 * @property {string} name
 * @property {import('../../constants/categories.js').Category} category
 * @property {number} lat
 * @property {number} lng
 * @property {number} distanceM
 * @property {number} [rating]
 * @property {number} [ratingCount]
 * @property {'fallback'} source
 * @property {string} fetchedAt
 * @property {string} [nameEn]
 * @property {string} [nameKo]
 * @property {string} [romanised] For a name in Hangul that has no English one.
 * @property {string} [label] The id of the food or type that its row shows.
 * @property {true} [notable]
 */

const decoder = new TextDecoder();
const NO_NAMES = [];

/** The serial number in a place's id, which counts rows through all tiles; NaN for other text. */
export const serialOf = (id) => Number(/^p(\d+)$/.exec(id)?.[1]);

/** One loaded tile. It is shared by every search that touches it, and its rows never change. */
export class Tile {
  /**
   * @param {Uint8Array} file
   * @param {{ name: string, index: number, bytes: number, checksum: number }} entry
   * @param {{ categories: string[], labels: (string | undefined)[] }} legend What the pack's
   *   category and tag numbers stand for.
   */
  constructor(file, entry, legend) {
    const columns = readColumns(file, entry);
    this.legend = legend;
    this.firstSerial = entry.index * TILE_ROWS;
    this.blockCount = Math.ceil(columns.ys.length / BLOCK_ROWS);

    /** A row lies at `(origin + offset) / scale` degrees. */
    this.frame = { scale: columns.frame[0], south: columns.frame[1], west: columns.frame[2] };
    this.ys = columns.ys;
    this.xs = columns.xs;
    /** South, north, west and east of each block, as offsets. */
    this.boxes = columns.boxes;

    this.ratings = columns.ratings;
    this.ratingCounts = columns.ratingCounts;
    /** The best Suggested score in each block, at no distance. Empty in a tile with no ratings. */
    this.bestScores = columns.bestScores;

    /** @type {Record<string, import('./masks.js').Masks>} The rows of each category and flag. */
    this.flags = {};
    [...legend.categories, ...FLAGS].forEach((name, index) => {
      const start = index * this.blockCount;
      this.flags[name] = columns.flags.subarray(start, start + this.blockCount);
    });
    this.unions = new Map();

    this.tags = new RowLists(columns, 'tags');
    this.keys = new RowLists(columns, 'keys');
    this.shown = new RowLists(columns, 'shown');
    this.initials = new RowLists(columns, 'initials');
  }

  noRows() {
    return new Int32Array(this.blockCount);
  }

  /**
   * @param {string[]} categories Of the pack, in its order.
   * @param {string} key The same for the same categories.
   * @returns {import('./masks.js').Masks} Shared: not to be changed.
   */
  rowsIn(categories, key) {
    if (!this.unions.has(key)) {
      const masks = categories.map((category) => this.flags[category]);
      this.unions.set(key, masks.reduce(addRows, this.noRows()));
    }
    return this.unions.get(key);
  }

  latOf(row) {
    return (this.frame.south + this.ys[row]) / this.frame.scale;
  }

  lngOf(row) {
    return (this.frame.west + this.xs[row]) / this.frame.scale;
  }

  /** Gives `target` the row's `rating` and `ratingCount`, where it has them. */
  addRating(row, target) {
    if (this.ratings.length === 0) return;
    if (hasRow(this.flags.rated, row)) target.rating = this.ratings[row];
    if (this.ratingCounts[row] > 0) target.ratingCount = this.ratingCounts[row] - 1;
  }

  /**
   * The only step that decodes text, and so the one to keep for rows that are shown.
   * @returns {Place}
   */
  placeOf(row, distanceM, fetchedAt) {
    const { flags, legend } = this;
    const keys = decoder.decode(this.keys.listOf(row)).split(NAME_END);
    const shown =
      this.shown.lengths[row] > 0
        ? decoder.decode(this.shown.listOf(row)).split(NAME_END)
        : NO_NAMES;
    let category = 0;
    while (!hasRow(flags[legend.categories[category]], row)) category++;

    const place = {
      id: `p${this.firstSerial + row}`,
      name: '',
      category: legend.categories[category],
      lat: this.latOf(row),
      lng: this.lngOf(row),
      distanceM,
      source: 'fallback',
      fetchedAt,
    };
    for (let slot = 0; slot < NAME_SLOTS.length; slot++) {
      const name = shown[slot] || keys[slot];
      if (name) place[NAME_SLOTS[slot]] = name;
    }
    if (hasRow(flags.labelled, row)) {
      const label = legend.labels[this.tags.values[this.tags.startOf(row)]];
      if (label) place.label = label;
    }
    if (hasRow(flags.notable, row)) place.notable = true;
    this.addRating(row, place);
    return place;
  }
}
