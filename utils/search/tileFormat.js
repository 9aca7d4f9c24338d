/**
 * The bytes of a tile, as docs/pack-format.md describes them: a header, then one typed array for
 * each column. Reading makes views onto the file's own bytes and parses nothing.
 */

/** Raise this with any change to the layout, or to how names become search keys. */
export const FORMAT_VERSION = 1;

export const TILE_ROWS = 2048;
/** One bit for each row of a block fits a 32-bit mask. */
export const BLOCK_ROWS = 32;

/** The masks that follow those of the categories in the `flags` column. */
export const FLAGS = ['notable', 'labelled', 'rated'];

const MAGIC = 0x5450464e; // "NFPT"
const ALIGNMENT = Float64Array.BYTES_PER_ELEMENT;
const ARRAY_TYPES = [Uint8Array, Uint16Array, Uint32Array, Int32Array, Float64Array];

const lists = (name) => [`${name}Values`, `${name}Lengths`, `${name}Starts`, `${name}Counts`];
const COLUMNS = [
  ...['frame', 'ys', 'xs', 'boxes', 'flags', 'ratings', 'ratingCounts', 'bestScores'],
  ...['tags', 'keys', 'shown', 'initials'].flatMap(lists),
];
const HEADER_WORDS = 2 + 2 * COLUMNS.length;

const aligned = (offset) => Math.ceil(offset / ALIGNMENT) * ALIGNMENT;

/**
 * Every step is reversible, so a change confined to one word always changes the result, and any
 * other goes unseen about once in four billion. It reads words, not bytes as a CRC does, because
 * it runs on every tile loaded, with no JIT.
 * @param {Uint8Array} bytes Aligned, and a whole number of words.
 */
export function checksumOf(bytes) {
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
  const { imul } = Math;
  let sum = words.length;
  for (let index = 0, end = words.length; index < end; index++) {
    sum = imul(sum ^ (sum >>> 15) ^ words[index], 0x2c1b3c6d);
  }
  return sum >>> 0;
}

/**
 * @param {Record<string, ArrayBufferView>} columns
 * @returns {Uint8Array}
 */
export function writeColumns(columns) {
  const arrays = COLUMNS.map((name) => columns[name]);
  const header = Uint32Array.of(
    MAGIC,
    FORMAT_VERSION,
    ...arrays.flatMap((array) => [
      ARRAY_TYPES.findIndex((type) => type.name === array.constructor.name),
      array.length,
    ]),
  );
  const parts = [header, ...arrays];
  const bytes = new Uint8Array(parts.reduce((size, part) => size + aligned(part.byteLength), 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), offset);
    offset += aligned(part.byteLength);
  }
  return bytes;
}

/**
 * @param {Uint8Array} file
 * @param {{ name: string, bytes: number, checksum: number }} entry The tile's line in the manifest.
 * @returns {Record<string, ArrayBufferView>}
 * @throws If the file is not, bit for bit, the tile that the manifest lists under this name.
 */
export function readColumns(file, entry) {
  const damaged = (reason) => new Error(`Tile ${entry.name} is damaged: ${reason}.`);
  if (file.length !== entry.bytes) throw damaged(`${file.length} bytes, not ${entry.bytes}`);

  const bytes = file.byteOffset % ALIGNMENT === 0 ? file : new Uint8Array(file);
  const header = new Uint32Array(bytes.buffer, bytes.byteOffset, HEADER_WORDS);
  if (header[0] !== MAGIC) throw damaged('it is not a tile');
  if (header[1] !== FORMAT_VERSION) throw damaged(`its format is ${header[1]}`);
  if (checksumOf(bytes) !== entry.checksum) throw damaged('its checksum is wrong');

  const columns = {};
  let offset = aligned(header.byteLength);
  COLUMNS.forEach((name, index) => {
    const ArrayType = ARRAY_TYPES[header[2 + 2 * index]];
    columns[name] = new ArrayType(bytes.buffer, bytes.byteOffset + offset, header[3 + 2 * index]);
    offset += aligned(columns[name].byteLength);
  });
  return columns;
}
