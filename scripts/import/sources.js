import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import * as v from 'valibot';
import { ImportError } from './errors.js';
import { stemOf } from './format.js';
import { SOURCES_FILE } from './inputs.js';
import { shown, STARTER_DIR } from './paths.js';

const STARTER_ID = 'starter';

/** @typedef {{ title?: string, attribution?: string, licence?: string, year?: number }} Credit */

const text = v.optional(v.string());
const CREDITS = v.record(
  v.string(),
  v.object({ title: text, attribution: text, licence: text, year: v.optional(v.number()) }),
);

export const sourcesFileBeside = (path) => join(dirname(path), SOURCES_FILE);

function readCredits(path) {
  if (!existsSync(path)) return {};
  try {
    return v.parse(CREDITS, JSON.parse(new TextDecoder().decode(readFileSync(path))));
  } catch (error) {
    const where = error.issues && v.getDotPath(error.issues[0]);
    throw new ImportError(`${shown(path)}: ${where ? `${where}: ` : ''}${error.message}`);
  }
}

/**
 * Gives each input its source: a file has its own, and the starter places share one.
 * @param {string[]} files
 * @returns {Map<string, { id: string, name: string, listed?: Credit }>} By path.
 */
export function assignSources(files) {
  const taken = new Set([STARTER_ID]);
  return new Map(
    files.map((path) => {
      const isStarter = dirname(path) === STARTER_DIR;
      const name = isStarter ? STARTER_ID : stemOf(path);
      let id = name;
      for (let copy = 2; !isStarter && taken.has(id); copy += 1) id = `${name}-${copy}`;
      taken.add(id);
      const credits = readCredits(sourcesFileBeside(path));
      return [path, { id, name, listed: Object.hasOwn(credits, name) ? credits[name] : undefined }];
    }),
  );
}

const joined = (own, given) =>
  (own && given && !given.includes(own) ? `${own}; ${given}` : (given ?? own)) ?? null;

/**
 * The pack's list of sources. The options describe the files that bring no credit of their own, or
 * all files when each brings one, and then add to that credit, which its licence may require.
 * @param {{ source: object, found?: Credit, kept: number }[]} results One for each file.
 * @param {import('./args.js').Options} options
 */
export function describeSources(results, options) {
  const creditOf = ({ source, found }) => ({ ...found, ...source.listed });
  const allCredited = results.every((result) => creditOf(result).attribution);
  const sources = new Map();
  for (const result of results) {
    const { id, name } = result.source;
    const own = creditOf(result);
    const given = allCredited || !own.attribution ? options : {};
    sources.set(id, {
      id,
      title: own.title ?? name,
      attribution: joined(own.attribution, given.credit),
      licence: joined(own.licence, given.licence),
      year: given.year ?? own.year ?? null,
      rows: (sources.get(id)?.rows ?? 0) + result.kept,
    });
  }
  return [...sources.values()];
}
