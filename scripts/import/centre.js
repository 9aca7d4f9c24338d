/**
 * The middle of the box around some points, which is also what Overpass calls an area's centre.
 * A shape that crosses the 180th meridian is measured the short way round.
 * @param {{ lat: number, lng: number }[]} points
 * @returns {{ lat: number, lng: number } | undefined}
 */
export function centreOf(points) {
  if (points.length <= 1) return points[0];
  // Projected coordinates pass through as they are, to be named as such.
  const notDegrees = points.find(({ lng }) => !(Math.abs(lng) <= 180));
  if (notDegrees) return notDegrees;

  const origin = points[0].lng;
  let [south, north, west, east] = [Infinity, -Infinity, 0, 0];
  for (const { lat, lng } of points) {
    const offset = wrap(lng - origin);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, offset);
    east = Math.max(east, offset);
  }
  return { lat: (south + north) / 2, lng: wrap(origin + (west + east) / 2) };
}

const wrap = (degrees) => degrees - 360 * Math.round(degrees / 360);
