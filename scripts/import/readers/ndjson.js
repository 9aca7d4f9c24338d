import { ImportError, SKIP, truncated } from '../errors.js';
import { readText } from '../text.js';
import { readObject } from './objects.js';

const MAX_LINE_LENGTH = 20_000_000;

/** @type {import('../readFile.js').Reader} */
export async function readNdjson(path, sink) {
  let number = 0;
  const readLine = (line, isLast) => {
    number += 1;
    if (line.trim() === '') return;
    let object;
    try {
      object = JSON.parse(line);
    } catch {
      if (isLast && /^\s*\{/.test(line) && !/\}\s*$/.test(line)) {
        throw truncated(`line ${number} stops in the middle of a place`);
      }
    }
    if (object === undefined) sink.skip(SKIP.notJson, number);
    else readObject(object, number, sink);
  };

  let rest = '';
  for await (const text of readText(path, sink.progress)) {
    // A closing CR waits for the next chunk, which may open with its LF.
    const lines = (rest + text).split(/\r?\n|\r(?!$)/);
    rest = lines.pop();
    for (const line of lines) readLine(line, false);
    if (rest.length > MAX_LINE_LENGTH) {
      throw new ImportError(
        `line ${number + 1} is too long for one place. If this is one JSON document, name it .json.`,
      );
    }
  }
  readLine(rest, true);
}
