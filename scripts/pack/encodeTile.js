import { CATEGORIES } from '../../constants/categories.js';
import { suggestedScore } from '../../utils/ranking.js';
import { addRow } from '../../utils/search/masks.js';
import { BLOCK_ROWS, FLAGS, writeColumns } from '../../utils/search/tileFormat.js';
import { foldText } from '../../utils/searchText.js';
import { isFoodTag, tagOfWord, TAGS } from '../../utils/vocabulary.js';
import { classifyPlace } from './classify.js';
import { namesOf } from './merge.js';
import { boxOf, partition } from './partition.js';
import { rowText } from './rowText.js';

/** Five, six and seven decimals. The last is about a centimetre, and OpenStreetMap's own. */
const SCALES = [1e5, 1e6, 1e7];
const TAG_NUMBERS = new Map(TAGS.map((tag, number) => [tag, number]));
const encoder = new TextEncoder();

/** Whole numbers, in the narrowest array that holds them all. */
function narrowest(numbers) {
  const most = numbers.reduce((a, b) => Math.max(a, b), 0);
  const fits = (type) => most < 256 ** type.BYTES_PER_ELEMENT;
  return new ([Uint8Array, Uint16Array, Uint32Array].find(fits) ?? Float64Array)(numbers);
}

function listColumns(name, values, lengths) {
  const starts = [];
  let end = 0;
  lengths.forEach((length, row) => {
    if (row % BLOCK_ROWS === 0) starts.push(end);
    end += length;
  });
  const counts = new Uint32Array(values.reduce((most, value) => Math.max(most, value + 1), 0));
  for (const value of values) counts[value]++;
  return {
    [`${name}Counts`]: narrowest(counts),
    [`${name}Values`]: values,
    [`${name}Lengths`]: narrowest(lengths),
    [`${name}Starts`]: narrowest([...starts, end]),
  };
}

function textColumns(name, rows) {
  const texts = rows.map((row) => row[name]);
  const lengths = texts.map((text) => Buffer.byteLength(text));
  return listColumns(name, encoder.encode(texts.join('')), lengths);
}

/** The coarsest scale that loses nothing, as offsets from the tile's south-west corner. */
function positionColumns(blocks) {
  const holds = (scale, degrees) => Math.round(degrees * scale) / scale === degrees;
  const places = blocks.flat();
  const scale =
    SCALES.find((by) => places.every(({ lat, lng }) => holds(by, lat) && holds(by, lng))) ??
    SCALES.at(-1);
  const units = (degrees) => Math.round(degrees * scale);
  const box = boxOf(places).map(units);
  const [south, , west] = box;
  const offsets = (block) =>
    boxOf(block).map((edge, side) => units(edge) - (side < 2 ? south : west));
  return {
    box: box.map((edge) => edge / scale),
    frame: Float64Array.of(scale, south + 0, west + 0),
    ys: narrowest(places.map(({ lat }) => units(lat) - south)),
    xs: narrowest(places.map(({ lng }) => units(lng) - west)),
    boxes: narrowest(blocks.flatMap(offsets)),
  };
}

function ratingColumns(blocks) {
  const isRated = blocks.some((block) => block.some(({ rating }) => rating !== undefined));
  const rated = isRated ? blocks : [];
  const scoreOf = ({ rating, ratingCount }) =>
    suggestedScore({ rating, ratingCount, distanceM: 0 });
  return {
    ratings: new Float64Array(rated.flat().map(({ rating }) => rating ?? 0)),
    ratingCounts: narrowest(rated.flat().map(({ ratingCount }) => (ratingCount ?? -1) + 1)),
    bestScores: new Float64Array(rated.map((block) => Math.max(...block.map(scoreOf)))),
  };
}

function flagColumn(rows, blockCount) {
  const planes = [...CATEGORIES, ...FLAGS];
  const flags = new Int32Array(planes.length * blockCount);
  planes.forEach((plane, index) => {
    const masks = flags.subarray(index * blockCount);
    rows.forEach((row, at) => (row.category === plane || row[plane]) && addRow(masks, at));
  });
  return flags;
}

function describe(place) {
  const { category, kind, cuisine } = place;
  const { tags, label, unlisted } = classifyPlace({
    names: namesOf(place),
    category,
    kind,
    cuisine,
  });
  const { keys, shown, initials, romanised } = rowText(place, unlisted);
  // A food's word finds only that food's tag, and a name as shown must find its place.
  const readsAs = romanised && tagOfWord(foldText(romanised));
  const finer = tags.filter((tag) => tag !== category);
  const allTags = new Set([label, ...finer, isFoodTag(readsAs) && readsAs].filter(Boolean));
  return {
    category,
    keys,
    shown,
    initials,
    tags: [...allTags].map((tag) => TAG_NUMBERS.get(tag)),
    notable: place.notable,
    labelled: Boolean(label),
    rated: place.rating !== undefined,
  };
}

/**
 * @param {import('./merge.js').MergedPlace[]} places At least one, and at most a tile's worth.
 * @returns {{ bytes: Uint8Array, box: number[] }}
 */
export function encodeTile(places) {
  const blocks = partition(places, BLOCK_ROWS);
  const rows = blocks.flat().map(describe);
  const { box, ...positions } = positionColumns(blocks);
  const tagCounts = rows.map(({ tags }) => tags.length);
  const bytes = writeColumns({
    ...positions,
    ...ratingColumns(blocks),
    flags: flagColumn(rows, blocks.length),
    ...listColumns('tags', narrowest(rows.flatMap(({ tags }) => tags)), tagCounts),
    ...textColumns('keys', rows),
    ...textColumns('shown', rows),
    ...textColumns('initials', rows),
  });
  return { bytes, box };
}
