import { stat } from 'node:fs/promises';
import { ImportError, truncated } from '../errors.js';
import { unknownFormat } from '../format.js';
import { OSM_CREDIT } from '../osmTags.js';
import { readText } from '../text.js';
import { readObject } from './objects.js';
import { readOverpass } from './overpass.js';

/** A JSON document is parsed whole, which takes several times its size in memory. */
const JSON_LIMIT_MB = 200;

function checkSize(size) {
  if (size <= JSON_LIMIT_MB * 1e6) return;
  throw new ImportError(
    `the file is too large: GeoJSON and Overpass JSON are read whole, and the limit is ${JSON_LIMIT_MB} MB. Use an .osm.pbf extract, CSV or one feature a line, which have no limit.`,
  );
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    const position = Number(/at position (\d+)/.exec(error.message)?.[1]);
    if (/end of JSON/.test(error.message) || position >= text.trimEnd().length) {
      throw truncated('its JSON stops before the closing bracket');
    }
    const line = position >= 0 ? ` on line ${text.slice(0, position).split('\n').length}` : '';
    throw new ImportError(`its JSON is not valid${line} (${error.message.replace(/\s+/g, ' ')}).`);
  }
}

function readGeoJson({ features, crs, copyright, timestamp }, sink) {
  const system = crs?.properties?.name;
  // These datums give degrees that agree with WGS84 to within metres.
  if (system && !/CRS84|\b(4326|4979|4258|4269|4283|4737|6668|7844)$/.test(system)) {
    throw new ImportError(
      `its coordinates are projected or on another datum (${system}). Convert them to WGS84 degrees: ogr2ogr -t_srs EPSG:4326 new.geojson old.geojson`,
    );
  }
  if (/openstreetmap/i.test(copyright)) {
    sink.credit({ ...OSM_CREDIT, year: parseInt(timestamp, 10) || undefined });
  }
  features.forEach((feature, index) => readObject(feature, index + 1, sink));
}

/**
 * Reads a JSON document: an Overpass answer, GeoJSON or an array of records.
 * @type {import('../readFile.js').Reader}
 */
export async function readJson(path, sink) {
  checkSize((await stat(path)).size);
  let text = '';
  for await (const part of readText(path, sink.progress)) {
    text += part;
    checkSize(text.length);
  }
  const document = parse(text);

  if (Array.isArray(document.elements)) readOverpass(document, sink);
  else if (Array.isArray(document.features)) readGeoJson(document, sink);
  else if (Array.isArray(document)) readGeoJson({ features: document }, sink);
  else if (document.type === 'Feature') readGeoJson({ ...document, features: [document] }, sink);
  else throw unknownFormat('JSON with neither "features" nor "elements"');
}
