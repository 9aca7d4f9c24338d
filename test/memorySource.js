import { encodeTile } from '../scripts/pack/encodeTile.js';
import { layOutPack } from '../scripts/pack/layOut.js';
import { createMerger } from '../scripts/pack/merge.js';
import { createPlacesSource } from '../services/places/placesSource.js';

/**
 * Packs rows as `npm run places` would, with no files.
 * @param {import('../scripts/pack/merge.js').Row[]} rows
 * @param {{ cities?: object[], sources?: object[] }} [about]
 */
export function packInMemory(rows, about = {}) {
  const merger = createMerger();
  rows.forEach(merger.add);
  const { groups, manifest, list } = layOutPack(merger.finish(), about);
  const files = new Map(groups.map(encodeTile).map((tile) => [list(tile), tile.bytes]));
  return { manifest, files, readTile: async (name) => files.get(name) };
}

/**
 * The stand-in source: the real packer and the real search over an array. It lives here, and not
 * among the services, because the packer is no part of the app.
 *
 * `behave` sets how later calls answer, and each call to it replaces the last: after `delayMs`,
 * with an error if `offline`, or as if there were no places if `empty`.
 * @param {import('../scripts/pack/merge.js').Row[]} rows
 * @param {{ cities?: object[], sources?: object[] }} [about]
 * @returns {import('../services/places/placesSource.js').PlacesSource & {
 *   behave: (how?: { delayMs?: number, offline?: boolean, empty?: boolean }) => void }}
 */
export function createMemorySource(rows, about) {
  const full = createPlacesSource(packInMemory(rows, about));
  const bare = createPlacesSource(packInMemory([]));
  let behaviour = {};

  const answer = (method) => async (query) => {
    const { delayMs, offline, empty } = behaviour;
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (offline) throw new Error('The places source is offline.');
    return (empty ? bare : full)[method](query);
  };

  return {
    search: answer('search'),
    area: answer('area'),
    explainEmpty: answer('explainEmpty'),
    about: full.about,
    behave(how = {}) {
      behaviour = how;
    },
  };
}
