import { DEGREES } from './gauge.js';

/**
 * A binary tree over the tiles' boxes. The packer lists neighbouring tiles together, so a lookup
 * grows with the logarithm of the pack's size.
 * @template {{ box: number[] }} Entry
 * @param {Entry[]} entries
 * @returns {(circle: import('./gauge.js').Circle) => Entry[]} Gives the tiles that may reach into
 *   a circle, in the pack's order.
 */
export function indexTiles(entries) {
  function branch(start, end) {
    if (end - start === 1) return { box: entries[start].box, entry: entries[start] };
    const middle = start + Math.ceil((end - start) / 2);
    const halves = [branch(start, middle), branch(middle, end)];
    const [a, b] = halves.map((half) => half.box);
    const { min, max } = Math;
    return { box: [min(a[0], b[0]), max(a[1], b[1]), min(a[2], b[2]), max(a[3], b[3])], halves };
  }
  const roots = entries.length > 0 ? [branch(0, entries.length)] : [];

  return (circle) => {
    const { nearestM } = circle.gauge(DEGREES);
    const found = [];
    const visit = (node) => {
      if (nearestM(node.box, 0) < 0) return;
      if (node.entry) found.push(node.entry);
      else node.halves.forEach(visit);
    };
    roots.forEach(visit);
    return found;
  };
}
