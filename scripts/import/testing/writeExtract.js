import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

// Field numbers are those of the format: https://wiki.openstreetmap.org/wiki/PBF_Format

const MEMBER_TYPES = ['node', 'way', 'relation'];

function message(write) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

const deltas = (numbers) => numbers.map((number, index) => number - (numbers[index - 1] ?? 0));

function frame(type, content) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function writeNodes(group, nodes, indexOf) {
  const column = (read) => deltas(nodes.map(read).map(Math.round));
  const tagList = ({ tags = {} }) => [...Object.entries(tags).flat().map(indexOf), 0];
  const dense = message((pbf) => {
    pbf.writePackedSVarint(
      1,
      column(({ id }) => id),
    );
    pbf.writePackedSVarint(
      8,
      column(({ lat }) => lat * 1e7),
    );
    pbf.writePackedSVarint(
      9,
      column(({ lng }) => lng * 1e7),
    );
    pbf.writePackedVarint(10, nodes.flatMap(tagList));
  });
  group.writeBytesField(2, dense);
}

function writeWayOrRelation(group, { id, tags = {}, refs, members }, indexOf) {
  const element = message((pbf) => {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
    pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
    if (refs) return pbf.writePackedSVarint(8, deltas(refs));
    pbf.writePackedVarint(
      8,
      members.map(() => indexOf('outer')),
    );
    pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
    pbf.writePackedVarint(
      10,
      members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
    );
  });
  group.writeBytesField(refs ? 3 : 4, element);
}

/** One block of an extract: all nodes (`lat`), all ways (`refs`) or all relations (`members`). */
function dataBlock(elements) {
  const strings = new Map([['', 0]]);
  const indexOf = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = message((pbf) => {
    if ('lat' in elements[0]) writeNodes(pbf, elements, indexOf);
    else elements.forEach((element) => writeWayOrRelation(pbf, element, indexOf));
  });
  const table = message((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
  const block = message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
  return frame('OSMData', block);
}

/** The bytes of an .osm.pbf file of June 2024, with one block for each list of elements. */
export function writeExtract(...blocks) {
  const header = message((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
    pbf.writeVarintField(32, Date.UTC(2024, 5) / 1000);
  });
  return Buffer.concat([frame('OSMHeader', header), ...blocks.map(dataBlock)]);
}
