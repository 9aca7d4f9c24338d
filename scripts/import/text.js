import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { ImportError, truncated } from './errors.js';

const SAMPLE_BYTES = 16_384;
const GZIP_MAGIC = 0x1f8b;

async function isGzip(path) {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(2)).finally(() => file.close());
  return buffer.readUInt16BE() === GZIP_MAGIC;
}

/**
 * A file's bytes, inflated if it is gzipped.
 * @param {string} path
 * @param {(bytesOnDisk: number) => void} [onProgress]
 * @returns {AsyncGenerator<Buffer>}
 */
export async function* readBytes(path, onProgress) {
  const gzipped = await isGzip(path);
  const file = createReadStream(path);
  try {
    // A failure in either stream reaches the loop, so the callback has nothing to do.
    for await (const chunk of gzipped ? pipeline(file, createGunzip(), () => {}) : file) {
      onProgress?.(file.bytesRead);
      yield chunk;
    }
  } catch (error) {
    if (error.code === 'Z_BUF_ERROR') throw truncated('its gzip data ends early');
    if (error.code !== 'Z_DATA_ERROR') throw error;
    throw new ImportError(`its gzip data is damaged (${error.message}). Download it again.`);
  }
}

/** A few Korean or accented names prove little, so short of certainty the usual encodings win. */
function decoderFor(sample) {
  const matches = chardet.analyse(sample);
  const likeliest = matches[0];
  const named = (name) => matches.find((match) => match.name === name);
  const match = likeliest.confidence === 100 ? likeliest : (named('UTF-8') ?? named('EUC-KR'));
  // iconv-lite reads EUC-KR as its superset, CP949.
  if (match && iconv.encodingExists(match.name)) return iconv.getDecoder(match.name);
  if (['ISO-8859-1', 'windows-1252'].includes(likeliest.name)) return iconv.getDecoder('cp1252');
  throw new ImportError('its text encoding is neither UTF-8 nor CP949. Save it as UTF-8.');
}

/**
 * A file's text. ASCII reads the same in every encoding, so the detector is shown what follows it.
 * @param {string} path
 * @param {(bytesOnDisk: number) => void} [onProgress]
 * @returns {AsyncGenerator<string>}
 */
export async function* readText(path, onProgress) {
  let decoder;
  let sample = Buffer.alloc(0);
  const decodeSample = () => {
    decoder = decoderFor(sample.subarray(0, SAMPLE_BYTES));
    return decoder.write(sample);
  };
  for await (const chunk of readBytes(path, onProgress)) {
    if (decoder) {
      yield decoder.write(chunk);
    } else if (sample.length === 0 && isAscii(chunk)) {
      yield chunk.toString('ascii');
    } else {
      const start = sample.length === 0 ? chunk.findIndex((byte) => byte > 0x7f) : 0;
      yield chunk.toString('ascii', 0, start);
      sample = Buffer.concat([sample, chunk.subarray(start)]);
      if (sample.length >= SAMPLE_BYTES) yield decodeSample();
    }
  }
  if (!decoder && sample.length > 0) yield decodeSample();
  yield decoder?.end() ?? '';
}

/** The start of a file's text: at least `length` characters, unless the file is shorter. */
export async function readHead(path, length = 65_536) {
  let head = '';
  for await (const text of readText(path)) {
    head += text;
    if (head.length >= length) break;
  }
  return head;
}
