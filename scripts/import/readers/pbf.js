import { pipeline } from 'node:stream';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { centreOf } from '../centre.js';
import { ImportError, SKIP, truncated } from '../errors.js';
import { OSM_CREDIT, OSM_KEYS, readTags } from '../osmTags.js';
import { readBytes } from '../text.js';

const WITH_TAGS = { node: OSM_KEYS, way: OSM_KEYS, relation: OSM_KEYS };
const WITHOUT_TAGS = false;

const damaged = (error) =>
  new ImportError(
    /not implemented/.test(error.message)
      ? 'its blocks are not zlib-compressed. Rewrite it: osmium cat old.osm.pbf -o new.osm.pbf'
      : `the extract is damaged (${error.message}). Download it again.`,
  );

/** The parser throws where a stream should report, which would end the process. */
class BlockStream extends OSMTransform {
  _transform(chunk, encoding, next) {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(damaged(error));
    }
  }

  _flush(done) {
    try {
      super._flush(done);
    } catch {
      done(truncated('it ends in the middle of a block'));
    }
  }
}

/** The file's header, in an array, and then its blocks, still compressed. */
const readBlocks = (path, onProgress) =>
  pipeline(readBytes(path, onProgress), new BlockStream({ writeRaw: true }), () => {});

function elementsOf(block, options) {
  try {
    return parse(inflateSync(block), options);
  } catch (error) {
    throw damaged(error);
  }
}

/** The year of the newest edit in a block, for an extract whose header has no date. */
function newestYear(block) {
  try {
    const edits = elementsOf(block, { withInfo: true }).map(({ info }) => info?.timestamp ?? 0);
    const newest = edits.reduce((a, b) => Math.max(a, b));
    return newest ? new Date(newest).getUTCFullYear() : undefined;
  } catch {
    // The parser refuses edit records from which the authors were removed.
    return undefined;
  }
}

/** Positions for a fixed set of node ids, at 24 bytes each: a country's outlines have millions. */
class NodePositions {
  constructor(idLists) {
    this.ids = new Float64Array(idLists.reduce((sum, list) => sum + list.length, 0));
    let filled = 0;
    for (const list of idLists) {
      this.ids.set(list, filled);
      filled += list.length;
    }
    this.ids.sort();
    this.degrees = new Float64Array(this.ids.length * 2).fill(NaN);
  }

  indexOf(id) {
    let low = 0;
    let high = this.ids.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    return this.ids[low] === id ? low : -1;
  }

  offer({ id, lat, lon }) {
    const index = this.indexOf(id);
    if (index >= 0) this.degrees.set([lat, lon], index * 2);
  }

  /** The positions of those ids that the file has: an extract cuts outlines at its edge. */
  pointsOf(ids) {
    return ids
      .map((id) => this.indexOf(id) * 2)
      .map((at) => ({ lat: this.degrees[at], lng: this.degrees[at + 1] }))
      .filter(({ lat }) => !Number.isNaN(lat));
  }
}

function readHeader({ required_features: features, osmosis_replication_timestamp: seconds }) {
  if (features.includes('HistoricalInformation')) {
    throw new ImportError('this is a history extract. Download the one of current data.');
  }
  return seconds ? new Date(seconds * 1000).getUTCFullYear() : undefined;
}

/** Adds the places that are nodes, and returns the others with the blocks that hold each type. */
async function findPlaces(path, sink, onProgress) {
  const areas = [];
  const blocksWith = { node: new Set(), way: new Set(), relation: new Set() };
  let index = -1;
  let year;
  let lastBlock;
  for await (const block of readBlocks(path, onProgress)) {
    index += 1;
    if (Array.isArray(block)) {
      year = readHeader(block[0]);
      continue;
    }
    lastBlock = block;
    for (const element of elementsOf(block, WITH_TAGS)) {
      const { type, tags, lat, lon, refs, members = [] } = element;
      blocksWith[type].add(index);
      if (!tags) continue;
      const { fields, skip } = readTags(tags);
      // Roads, rivers and the like are most of an extract, and nobody expects them as places.
      if (skip === SKIP.otherCategory) continue;
      const id = `${type}/${element.id}`;
      const membersOf = (wanted) => members.filter((m) => m.type === wanted).map((m) => m.ref);
      if (skip) sink.skip(skip, id);
      else if (type === 'node') sink.add({ ...fields, id, lat, lng: lon }, id);
      else areas.push({ id, fields, nodes: refs ?? membersOf('node'), ways: membersOf('way') });
    }
  }
  sink.credit({ ...OSM_CREDIT, year: year ?? newestYear(lastBlock) });
  return { areas, blocksWith };
}

/**
 * Reads an extract in three passes: the places, the ways of those that are relations, and the nodes
 * of every outline. Memory so grows with the places, and not with the extract.
 * @type {import('../readFile.js').Reader}
 */
export async function readPbf(path, sink) {
  const progressOf = (pass) => (bytes) => sink.progress(bytes, pass, 3);
  const { areas, blocksWith } = await findPlaces(path, sink, progressOf(0));
  if (areas.length === 0) return;

  async function forEach(type, pass, visit) {
    let index = -1;
    for await (const block of readBlocks(path, progressOf(pass))) {
      index += 1;
      if (!blocksWith[type].has(index)) continue;
      for (const element of elementsOf(block, WITHOUT_TAGS)) {
        if (element.type === type) visit(element);
      }
    }
  }

  const wayNodes = new Map(areas.flatMap(({ ways }) => ways.map((id) => [id, []])));
  if (wayNodes.size > 0) {
    await forEach('way', 1, ({ id, refs }) => wayNodes.has(id) && wayNodes.set(id, refs));
  }
  const positions = new NodePositions([...areas.map(({ nodes }) => nodes), ...wayNodes.values()]);
  await forEach('node', 2, (node) => positions.offer(node));

  for (const { id, fields, nodes, ways } of areas) {
    const outline = nodes.concat(ways.flatMap((way) => wayNodes.get(way)));
    const position = centreOf(positions.pointsOf(outline));
    if (position) sink.add({ ...fields, id, ...position }, id);
    else sink.skip(SKIP.noOutline, id);
  }
}
