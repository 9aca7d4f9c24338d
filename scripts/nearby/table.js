import { tagLabel } from '../../utils/vocabulary.js';

const figure = (number) => number.toLocaleString('en');

// The name goes last, since Korean and Japanese letters are wider than padding assumes.
const COLUMNS = {
  Distance: (place) => `${figure(Math.round(place.distanceM))} m`,
  Category: (place) => place.category,
  Type: (place) => tagLabel(place.label)?.en ?? '',
  Rating: ({ rating, ratingCount }) =>
    [rating, ratingCount && `(${figure(ratingCount)})`].filter(Boolean).join(' '),
  Name: ({ name, nameEn, romanised }) =>
    [...new Set([name, nameEn ?? romanised])].filter(Boolean).join(' · '),
};

/** Lines of text, each column as wide as its widest cell. */
export function alignCells(rows) {
  const widths = rows[0].map((_, at) =>
    rows.reduce((most, row) => Math.max(most, row[at].length), 0),
  );
  return rows.map((row) =>
    row
      .map((cell, at) => cell.padEnd(widths[at]))
      .join('  ')
      .trimEnd(),
  );
}

/** @param {import('../../utils/search/tile.js').Place[]} places */
export function tableOf(places, total, radiusKm) {
  const shown = places.length < total ? `, the first ${figure(places.length)} shown` : '';
  const summary = `${figure(total)} ${total === 1 ? 'place' : 'places'} within ${radiusKm} km${shown}`;
  if (places.length === 0) return summary;

  const titles = Object.keys(COLUMNS).filter((title) => places.some(COLUMNS[title]));
  const rows = places.map((place) => titles.map((title) => COLUMNS[title](place)));
  return [...alignCells([titles, ...rows]), summary].join('\n');
}
