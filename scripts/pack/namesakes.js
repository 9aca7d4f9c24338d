import { distanceM, EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../../utils/geo.js';

const CELL_M = 1000;
const IN_CELLS = Symbol('in cells');

/** The cubes of space within reach of a point. Cubes have no seam at a pole or at 180°. */
function cellsNear({ lat, lng }, reachM) {
  const ring = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  const axes = [
    ring * Math.cos(lng * RADIANS_PER_DEGREE),
    ring * Math.sin(lng * RADIANS_PER_DEGREE),
    EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
  let cells = [''];
  for (const metres of axes) {
    const low = Math.floor((metres - reachM) / CELL_M);
    const high = Math.floor((metres + reachM) / CELL_M);
    const along = (index) => cells.map((cell) => `${cell}${index},`);
    cells = low === high ? along(low) : [...along(low), ...along(high)];
  }
  return cells;
}

/**
 * Finds places by name and position in constant time, even if every row has the same name. Most
 * names occur once, so a name gets cells only when a second place bears it.
 */
export function createNamesakes() {
  const byName = new Map();
  const byCell = new Map();

  function addToCell(name, place) {
    const key = cellsNear(place, 0)[0] + name;
    if (byCell.has(key)) byCell.get(key).push(place);
    else byCell.set(key, [place]);
  }

  return {
    add(name, place) {
      const first = byName.get(name);
      if (first === place) return;
      byName.set(name, first ? IN_CELLS : place);
      if (first && first !== IN_CELLS) addToCell(name, first);
      if (first) addToCell(name, place);
    },

    /** The places of a name within `reachM`, which is at most half a cell. Nearest first. */
    near(name, point, reachM) {
      const first = byName.get(name);
      if (!first) return [];
      const places =
        first === IN_CELLS
          ? cellsNear(point, reachM).flatMap((cell) => byCell.get(cell + name) ?? [])
          : [first];
      return places
        .filter((place) => distanceM(point, place) <= reachM)
        .sort((a, b) => distanceM(point, a) - distanceM(point, b));
    },
  };
}
