import { inflateSync } from 'fflate';

import { type TerrainTile, TILE_COLUMN_COUNT, TILE_SAMPLE_COUNT } from './terrain-grid';

/*
 * An encoded tile is its source resolution as a little-endian uint16, then a deflate stream with
 * one entry a sample. An entry is one byte, the sample's difference from its prediction plus
 * RESIDUAL_BIAS, or ESCAPE_BYTE and the sample itself as a little-endian int16.
 */
export const RESOLUTION_BYTE_COUNT = 2;
export const RESIDUAL_BIAS = 127;
export const ESCAPE_BYTE = 255;
export const MAX_STREAM_BYTE_COUNT = 3 * TILE_SAMPLE_COUNT;

/** A local copy, since each read of an imported binding can be a getter call. */
const ROW_STRIDE = TILE_COLUMN_COUNT;

/** Deflate adds a few bytes to a stream that it cannot compress. */
export const MAX_TILE_BYTE_COUNT = MAX_STREAM_BYTE_COUNT + 1024;

/** Predicts the sample at `index` from the plane through its west, south and south-west samples. */
export function predictSample(elevationsM: Int16Array, index: number): number {
  if (index === 0) return 0;
  const westM = elevationsM[index - 1]!;
  if (index < ROW_STRIDE) return westM;
  const southM = elevationsM[index - ROW_STRIDE]!;
  if (index % ROW_STRIDE === 0) return southM;
  return westM + southM - elevationsM[index - ROW_STRIDE - 1]!;
}

/** Requires a valid tile: verify the checksum of `bytes` first. */
export function decodeTile(bytes: Uint8Array): TerrainTile {
  const stream = inflateSync(bytes.subarray(RESOLUTION_BYTE_COUNT), {
    out: new Uint8Array(MAX_STREAM_BYTE_COUNT),
  });
  const elevationsM = new Int16Array(TILE_SAMPLE_COUNT);
  let offset = 0;
  for (let index = 0; index < elevationsM.length; index++) {
    const entry = stream[offset++]!;
    elevationsM[index] =
      entry === ESCAPE_BYTE
        ? stream[offset++]! | (stream[offset++]! << 8)
        : predictSample(elevationsM, index) + entry - RESIDUAL_BIAS;
  }
  const sourceResolutionM = new DataView(bytes.buffer, bytes.byteOffset).getUint16(0, true);
  return { elevationsM, sourceResolutionM };
}
