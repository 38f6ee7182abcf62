import { deflateSync, inflateSync } from 'fflate';

import { type TerrainTile, TILE_COLUMN_COUNT, TILE_SAMPLE_COUNT } from './terrain-grid';

/*
 * An encoded tile is its source resolution as a little-endian uint16, then a deflate stream with
 * one entry a sample. An entry is one byte, the sample's difference from its prediction plus
 * RESIDUAL_BIAS, or ESCAPE_BYTE and the sample itself as a little-endian int16.
 */
const RESOLUTION_BYTE_COUNT = 2;
const RESIDUAL_BIAS = 127;
const ESCAPE_BYTE = 255;
const MAX_STREAM_BYTE_COUNT = 3 * TILE_SAMPLE_COUNT;

/** Deflate adds a few bytes to a stream that it cannot compress. */
export const MAX_TILE_BYTE_COUNT = MAX_STREAM_BYTE_COUNT + 1024;

/** Predicts the sample at `index` from the plane through its west, south and south-west samples. */
function predictSample(elevationsM: Int16Array, index: number): number {
  const westM = elevationsM[index - 1] ?? 0;
  if (index < TILE_COLUMN_COUNT) return westM;
  const southM = elevationsM[index - TILE_COLUMN_COUNT]!;
  if (index % TILE_COLUMN_COUNT === 0) return southM;
  return westM + southM - elevationsM[index - TILE_COLUMN_COUNT - 1]!;
}

export function encodeTile({ elevationsM, sourceResolutionM }: TerrainTile): Uint8Array {
  const stream = new Uint8Array(MAX_STREAM_BYTE_COUNT);
  let byteCount = 0;
  for (let index = 0; index < TILE_SAMPLE_COUNT; index++) {
    const elevationM = elevationsM[index]!;
    const entry = elevationM - predictSample(elevationsM, index) + RESIDUAL_BIAS;
    if (entry >= 0 && entry < ESCAPE_BYTE) {
      stream[byteCount++] = entry;
    } else {
      stream.set([ESCAPE_BYTE, elevationM & 0xff, (elevationM >> 8) & 0xff], byteCount);
      byteCount += 3;
    }
  }
  const deflated = deflateSync(stream.subarray(0, byteCount), { level: 1 });
  const bytes = new Uint8Array(RESOLUTION_BYTE_COUNT + deflated.length);
  new DataView(bytes.buffer).setUint16(0, Math.min(0xffff, Math.ceil(sourceResolutionM)), true);
  bytes.set(deflated, RESOLUTION_BYTE_COUNT);
  return bytes;
}

/** Requires the output of `encodeTile`: verify the checksum of `bytes` first. */
export function decodeTile(bytes: Uint8Array): TerrainTile {
  const stream = inflateSync(bytes.subarray(RESOLUTION_BYTE_COUNT), {
    out: new Uint8Array(MAX_STREAM_BYTE_COUNT),
  });
  const elevationsM = new Int16Array(TILE_SAMPLE_COUNT);
  let offset = 0;
  for (let index = 0; index < TILE_SAMPLE_COUNT; index++) {
    const entry = stream[offset++]!;
    elevationsM[index] =
      entry === ESCAPE_BYTE
        ? stream[offset++]! | (stream[offset++]! << 8)
        : predictSample(elevationsM, index) + entry - RESIDUAL_BIAS;
  }
  const sourceResolutionM = new DataView(bytes.buffer, bytes.byteOffset).getUint16(0, true);
  return { elevationsM, sourceResolutionM };
}
