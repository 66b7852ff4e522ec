import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform, type OSMOptions } from 'osm-pbf-parser-node';

export type OsmTags = Partial<Record<string, string>>;
export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}
export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}
export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags?: OsmTags;
}
export type OsmEntity = OsmNode | OsmWay | OsmRelation;

interface OsmHeader {
  required_features: string[];
  /** Seconds since the Unix epoch, or 0 when the file does not say. */
  osmosis_replication_timestamp: number;
}

/** The first block's type field, which follows a 4-byte length. */
const SIGNATURE = '\n\tOSMHeader';
const SIGNATURE_OFFSET = 4;
const SUPPORTED_FEATURES = new Set(['OsmSchema-V0.6', 'DenseNodes']);

/** `OSMTransform` throws from its stream callbacks, where an exception would end the process. */
class PbfDecoder extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(
        new Error(`a data block is corrupt or not zlib-compressed (${String(cause)})`, { cause }),
      );
    }
  }

  override _flush(callback: TransformCallback) {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(new Error('the file is truncated; download it again', { cause }));
    }
  }
}

function createReadError(filePath: string, cause: unknown): Error {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new Error(`Cannot read ${filePath}: ${reason}`, { cause });
}

/** Yields the header as a one-element array, then one value per data block. */
async function* decodeBlocks<Block>(
  filePath: string,
  options: OSMOptions,
  onProgress?: (byteCount: number) => void,
) {
  const file = createReadStream(filePath);
  const decoder = new PbfDecoder(options, { readableHighWaterMark: 1 });
  // `pipeline` destroys `decoder` with any error, which the loop below then throws.
  pipeline(file, decoder, () => undefined);
  try {
    for await (const block of decoder as AsyncIterable<Block>) {
      onProgress?.(file.bytesRead);
      yield block;
    }
  } catch (error) {
    throw createReadError(filePath, error);
  }
}

/** Streams the file's entities in blocks of a few thousand. `withTags` selects whose tags to decode. */
export function readEntityBlocks(
  filePath: string,
  withTags: OSMOptions['withTags'],
  onProgress: (byteCount: number) => void,
) {
  return decodeBlocks<(OsmEntity | { type?: undefined })[]>(filePath, { withTags }, onProgress);
}

async function readFileStart(filePath: string) {
  const file = await open(filePath);
  try {
    const { buffer } = await file.read(Buffer.alloc(SIGNATURE.length), {
      position: SIGNATURE_OFFSET,
    });
    return { signature: buffer.toString('latin1'), stats: await file.stat() };
  } finally {
    await file.close();
  }
}

export interface ExtractInfo {
  filePath: string;
  byteCount: number;
  /** The replication timestamp or, without one, the file's modification time. */
  dataTime: Date;
}

/** Checks the file's format and block structure without inflating it, so a bad file fails early. */
export async function inspectExtract(filePath: string): Promise<ExtractInfo> {
  const { signature, stats } = await readFileStart(filePath).catch((error: unknown) => {
    throw createReadError(filePath, error);
  });
  if (stats.size === 0) throw createReadError(filePath, 'the file is empty');
  if (signature !== SIGNATURE)
    throw createReadError(filePath, 'it is not an OpenStreetMap .osm.pbf file');

  let header: OsmHeader | undefined;
  for await (const block of decodeBlocks<OsmHeader[] | Uint8Array>(filePath, { writeRaw: true })) {
    if (Array.isArray(block)) [header] = block;
  }
  const unsupportedFeature = header?.required_features.find(
    (name) => !SUPPORTED_FEATURES.has(name),
  );
  if (unsupportedFeature)
    throw createReadError(filePath, `it requires the unsupported feature ${unsupportedFeature}`);
  const timestamp = header?.osmosis_replication_timestamp;
  return {
    filePath,
    byteCount: stats.size,
    dataTime: timestamp ? new Date(timestamp * 1000) : stats.mtime,
  };
}
