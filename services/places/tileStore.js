import { Tile } from '../../utils/search/tile.js';

/** About fifteen dense cities at 10 km. */
const BUDGET_BYTES = 24 * 2 ** 20;

/**
 * Loads each tile once, however many searches ask at the same time, and forgets the least recently
 * used beyond the budget. A failure is not remembered, so the next search tries again.
 * @param {(name: string) => Promise<Uint8Array>} readTile
 * @param {ConstructorParameters<typeof Tile>[2]} legend
 * @returns {(entry: ConstructorParameters<typeof Tile>[1]) => Promise<Tile>}
 */
export function createTileStore(readTile, legend, budgetBytes = BUDGET_BYTES) {
  // A Map keeps the order of insertion: here, from least to most recently used.
  const held = new Map();
  let heldBytes = 0;

  function forget(entry) {
    if (held.delete(entry)) heldBytes -= entry.bytes;
  }

  async function read(entry) {
    return new Tile(await readTile(entry.name), entry, legend);
  }

  return (entry) => {
    let loading = held.get(entry);
    if (!loading) {
      loading = read(entry);
      loading.catch(() => held.get(entry) === loading && forget(entry));
    }
    forget(entry);
    held.set(entry, loading);
    heldBytes += entry.bytes;
    while (heldBytes > budgetBytes) forget(held.keys().next().value);
    return loading;
  };
}
