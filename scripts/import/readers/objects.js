import { centreOf } from '../centre.js';
import { SKIP } from '../errors.js';
import { fieldsOfObject } from '../fields.js';
import { hasOsmType, OSM_CREDIT, readTags } from '../osmTags.js';

const OSM_ID = /^(node|way|relation)\/\d+$/;

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Every position of a GeoJSON geometry, however deeply it nests them. */
function pointsOf(part) {
  if (isObject(part)) return pointsOf(part.coordinates ?? part.geometries);
  if (!Array.isArray(part) || part.length === 0) return [];
  return typeof part[0] === 'object' ? part.flatMap(pointsOf) : [{ lng: part[0], lat: part[1] }];
}

function readFeature(feature, where, sink) {
  const properties = isObject(feature.properties) ? feature.properties : {};
  const tags = isObject(properties.tags) ? properties.tags : properties;
  const id = feature.id ?? properties['@id'] ?? properties.id;
  const position = centreOf(pointsOf(feature.geometry));
  const isFromOsm = OSM_ID.test(id) || 'osm_id' in properties;
  if (isFromOsm) sink.credit(OSM_CREDIT);

  const own = fieldsOfObject(properties);
  if (own.category || !(isFromOsm || hasOsmType(tags))) {
    sink.add({ ...own, id, ...position }, where);
    return;
  }
  const { fields, skip } = readTags(tags);
  if (skip) sink.skip(skip, where);
  else sink.add({ ...own, ...fields, id, ...position }, where);
}

/**
 * Reads one JSON value that stands for a place: a GeoJSON feature or a flat record.
 * @param {unknown} object
 * @param {number} where
 * @param {import('../readFile.js').Sink} sink
 */
export function readObject(object, where, sink) {
  if (!isObject(object)) sink.skip(SKIP.notJson, where);
  else if (object.type === 'Feature') readFeature(object, where, sink);
  else sink.add(fieldsOfObject(object), where);
}
