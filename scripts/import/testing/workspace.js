/* global afterEach, beforeEach, expect */
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { openPack } from '../../pack/openPack.js';

/** Jest runs in the project's folder. */
export const PROJECT = resolve('.');

export const CITY_HALL = { lat: 37.5665, lng: 126.978 };

export const ndjson = (records) => records.map((record) => `${JSON.stringify(record)}\n`).join('');

export const cafe = (name, fields) => ({ name, category: 'cafe', ...CITY_HALL, ...fields });

/** A fresh folder for each test, in which to write inputs and run the real command. */
export function setUpWorkspace() {
  let root;
  beforeEach(() => {
    root = realpathSync(mkdtempSync(join(tmpdir(), 'places-')));
  });
  afterEach(() => rmSync(root, { recursive: true }));

  const path = (name) => join(root, name);

  function spawn(command, args, { env, cwd = root } = {}) {
    const { status, stdout, stderr } = spawnSync(command, args, {
      cwd,
      encoding: 'utf8',
      env: { ...process.env, PLACES_DIR: path('no-catalogue'), ...env },
    });
    return { status, stdout, stderr };
  }

  const run = (args, { project = PROJECT, ...options } = {}) =>
    spawn(process.execPath, [join(project, 'scripts/places.js'), '--out=pack', ...args], options);

  const places = async (centre = CITY_HALL) =>
    (await openPack(path('pack'))).search({ ...centre, radiusKm: 10 });

  return {
    path,
    spawn,
    run,
    places,
    names: async (centre) => (await places(centre)).map(({ name }) => name).sort(),
    sources: () => JSON.parse(readFileSync(path('pack/manifest.json'), 'utf8')).sources,

    /** @param {Record<string, string | Uint8Array>} files */
    write(files) {
      for (const [name, content] of Object.entries(files)) {
        mkdirSync(dirname(path(name)), { recursive: true });
        writeFileSync(path(name), content);
      }
      return Object.keys(files);
    },

    /** Runs a build that must succeed, and returns what it printed. */
    build(args, options) {
      const result = run(args, options);
      expect(result).toMatchObject({ status: 0, stderr: '' });
      return result.stdout;
    },

    /** Runs a build that must be refused without a stack trace, and returns the message. */
    refusal(args, options) {
      const { status, stderr } = run(args, options);
      expect(stderr).toMatch(/^.+\nNo pack was changed\.\n$/);
      expect(status).toBe(1);
      return stderr;
    },
  };
}
