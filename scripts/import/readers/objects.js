import { centreOf } from '../centre.js';
import { SKIP } from '../errors.js';
import { fieldsOfObject } from '../fields.js';
import { hasOsmType, OSM_CREDIT, readTags } from '../osmTags.js';
import { numberOf } from '../row.js';

const OSM_ID = /^(node|way|relation)\/\d+$/;

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Every position of a GeoJSON geometry, however deeply it nests them. */
function pointsOf(part) {
  if (isObject(part)) return pointsOf(part.coordinates ?? part.geometries);
  if (!Array.isArray(part) || part.length === 0) return [];
  if (typeof part[0] === 'object') return part.flatMap(pointsOf);
  return [{ lng: numberOf(part[0]), lat: numberOf(part[1]) }];
}

const withLowerCaseKeys = (object) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key.toLowerCase(), value]));

/** A feature's properties are either the fields of a record or OpenStreetMap tags. */
function readFeature(feature, where, sink) {
  const properties = isObject(feature.properties) ? feature.properties : {};
  const tags = withLowerCaseKeys(isObject(properties.tags) ? properties.tags : properties);
  const record = fieldsOfObject(properties);
  const id = feature.id ?? record.id;
  const isTagged = !record.category && (OSM_ID.test(id) || hasOsmType(tags));
  if (isTagged || OSM_ID.test(id) || tags.osm_id) sink.credit(OSM_CREDIT);

  const { fields, skip } = isTagged ? readTags(tags) : {};
  if (skip) sink.skip(skip, where);
  else sink.add({ ...record, ...fields, id, ...centreOf(pointsOf(feature.geometry)) }, where);
}

/**
 * Reads one JSON value that stands for a place: a GeoJSON feature or a flat record.
 * @param {unknown} object
 * @param {number} where
 * @param {import('../readFile.js').Sink} sink
 */
export function readObject(object, where, sink) {
  if (!isObject(object)) sink.skip(SKIP.notJson, where);
  else if (object.type === 'Feature' || isObject(object.properties))
    readFeature(object, where, sink);
  else sink.add(fieldsOfObject(object), where);
}
