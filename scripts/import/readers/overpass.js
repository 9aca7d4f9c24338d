import { centreOf } from '../centre.js';
import { ImportError, SKIP } from '../errors.js';
import { OSM_CREDIT, readTags } from '../osmTags.js';
import { isObject } from './objects.js';

const pointOf = ({ lat, lon }) => ({ lat, lng: lon });

/** An element's points, as `out center`, `out bb`, `out geom` or a recursion (`>;`) gives them. */
function pointsOf(element, lookUp) {
  if (!element) return [];
  const { center, bounds, geometry, nodes, members } = element;
  if ('lat' in element) return [pointOf(element)];
  if (center) return [pointOf(center)];
  if (geometry) return geometry.filter(Boolean).map(pointOf);
  if (bounds) {
    const { minlat, minlon, maxlat, maxlon } = bounds;
    return [
      { lat: minlat, lng: minlon },
      { lat: maxlat, lng: maxlon },
    ];
  }
  if (nodes) return nodes.flatMap((ref) => pointsOf(lookUp('node', ref), lookUp));
  return (members ?? [])
    .filter(({ type }) => type !== 'relation')
    .flatMap((member) => pointsOf(lookUp(member.type, member.ref) ?? member, lookUp));
}

/**
 * @param {{ elements: object[], remark?: string, osm3s?: object }} answer
 * @param {import('../readFile.js').Sink} sink
 */
export function readOverpass({ elements, remark, osm3s }, sink) {
  if (/error/i.test(remark)) {
    throw new ImportError(
      `the export is truncated: Overpass stopped with "${remark}". Raise the query's timeout, or use an .osm.pbf extract.`,
    );
  }
  sink.credit({ ...OSM_CREDIT, year: parseInt(osm3s?.timestamp_osm_base, 10) || undefined });

  const objects = elements.filter(isObject);
  const byId = new Map(objects.map((element) => [`${element.type}/${element.id}`, element]));
  const lookUp = (type, ref) => byId.get(`${type}/${ref}`);
  for (const element of objects.filter(({ tags }) => tags)) {
    const id = `${element.type}/${element.id}`;
    const { fields, skip } = readTags(element.tags);
    const position = fields && centreOf(pointsOf(element, lookUp));
    if (position) sink.add({ ...fields, id, ...position }, id);
    else sink.skip(skip ?? SKIP.noOutline, id);
  }
}
