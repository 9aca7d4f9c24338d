import { pipeline } from 'node:stream/promises';
import { CsvError, Parser } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { ImportError, SKIP, truncated } from '../errors.js';
import { findColumns, pickFields } from '../fields.js';
import { hasDataExtension, unknownFormat } from '../format.js';
import { readHead, readText } from '../text.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINES = 50;
const REQUIRED = {
  name: 'name (name, 상호명)',
  lat: 'latitude (lat, latitude, 위도)',
  lng: 'longitude (lng, lon, longitude, 경도)',
};
const DIALECT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  max_record_size: 1_000_000,
};

const isBlank = (cell) => cell.trim() === '';

function cellsOf(line, delimiter) {
  try {
    return parse(line, { ...DIALECT, delimiter })[0] ?? [];
  } catch {
    // A title may open a quote that it never closes.
    return [];
  }
}

/** The first line that names the required columns, which also settles the delimiter. */
function findHeader(head, path) {
  const lines = head.split(/(?<=\n|\r(?!\n))/, MAX_TITLE_LINES);
  let closest = { missing: Object.keys(REQUIRED), cells: cellsOf(lines[0], ',') };
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = cellsOf(line, delimiter);
      const columns = findColumns(cells);
      const found = { ...columns, name: columns.name ?? columns.nameKo ?? columns.nameEn };
      const missing = Object.keys(REQUIRED).filter((field) => found[field] === undefined);
      if (missing.length === 0) {
        const start = lines.slice(0, index).join('').length;
        return { cells, columns, delimiter, line: index + 1, start, nameColumn: found.name };
      }
      if (missing.length < closest.missing.length) closest = { missing, cells };
    }
  }
  const looksLikeTable = closest.missing.length < 3 || /\.[ct]sv(\.gz)?$/i.test(path);
  if (!looksLikeTable) throw unknownFormat(hasDataExtension(path) ? 'not what its name says' : '');
  const wanted = closest.missing.map((field) => REQUIRED[field]).join(' or ');
  const header = closest.cells.join(', ').slice(0, 200);
  throw new ImportError(`it has no column for ${wanted}. Rename or add one. It has: ${header}`);
}

const unclosedQuote = (line) =>
  new ImportError(
    `a quote opened on line ${line} is never closed: the file is truncated, or the quote is a stray.`,
  );

function lineBreaksIn(cells) {
  let count = 0;
  for (const cell of cells) {
    if (cell.includes('\n')) count += cell.split('\n').length - 1;
  }
  return count;
}

/** @type {import('../readFile.js').Reader} */
export async function readCsv(path, sink) {
  const header = findHeader(await readHead(path), path);
  const { columns, delimiter, nameColumn } = header;
  const width = header.cells.length;
  let nextLine = header.line;
  let endsWithLineBreak = true;
  let shortRows = 0;
  let lastRowIsShort = false;

  async function* withoutTitle() {
    let toDrop = header.start;
    for await (const text of readText(path, sink.progress)) {
      const rest = text.slice(toDrop);
      toDrop = Math.max(0, toDrop - text.length);
      if (rest === '') continue;
      endsWithLineBreak = /[\r\n]/.test(rest.at(-1));
      yield rest;
    }
  }

  function readRecord(cells) {
    const line = nextLine;
    const lineBreaks = lineBreaksIn(cells);
    nextLine += 1 + lineBreaks;
    lastRowIsShort = false;
    if (cells.every(isBlank)) return;

    // A stray quote swallows the rows up to the next quote.
    const nameHoldsRows = lineBreaks > 0 && cells[nameColumn]?.split(delimiter).length >= width;
    if (nameHoldsRows || (lineBreaks > 0 && Math.abs(cells.length - width) > 1)) {
      throw unclosedQuote(line);
    }
    lastRowIsShort = cells.length < width;
    if (lastRowIsShort) shortRows += 1;

    // Tables that were joined end to end repeat their header.
    const isHeader = cells[columns.lat] === header.cells[columns.lat];
    if (isHeader) return;
    // One empty cell too many is a closing delimiter. More would shift values between columns.
    const overflows = cells.length > width + 1 || (cells.length > width && !isBlank(cells[width]));
    if (overflows) sink.skip(SKIP.extraCells, line);
    else sink.add(pickFields(columns, cells), line);
  }

  const parser = new Parser({ ...DIALECT, delimiter }).on('data', (cells) => {
    try {
      readRecord(cells);
    } catch (error) {
      parser.destroy(error);
    }
  });
  try {
    await pipeline(withoutTitle, parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (/QUOTE_NOT_CLOSED|MAX_RECORD_SIZE/.test(error.code)) throw unclosedQuote(nextLine);
    throw new ImportError(`line ${nextLine} is not valid CSV (${error.code}).`);
  }
  // Some programs leave off empty cells at the end of every row, so only a lone short row counts.
  if (lastRowIsShort && shortRows === 1 && !endsWithLineBreak) {
    throw truncated(`its last row, line ${nextLine - 1}, stops short of the header's columns`);
  }
}
