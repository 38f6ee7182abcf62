import { inflateSync } from 'fflate';

import { type TerrainTile, TILE_COLUMN_COUNT, TILE_SAMPLE_COUNT } from './terrain-grid';

/*
 * An encoded tile is its source resolution as a little-endian uint16, then a deflate stream with
 * one entry a sample. An entry is one byte, the sample's difference from its prediction plus
 * RESIDUAL_BIAS, or ESCAPE_BYTE and the sample itself as a little-endian int16. The prediction is
 * west + south - south-west, where a sample outside the tile counts as 0.
 */
export const RESOLUTION_BYTE_COUNT = 2;
export const RESIDUAL_BIAS = 127;
export const ESCAPE_BYTE = 255;
export const MAX_STREAM_BYTE_COUNT = 3 * TILE_SAMPLE_COUNT;

/** Deflate adds a few bytes to a stream that it cannot compress. */
export const MAX_TILE_BYTE_COUNT = MAX_STREAM_BYTE_COUNT + 1024;

/** Requires a valid tile: verify the checksum of `bytes` first. */
export function decodeTile(bytes: Uint8Array): TerrainTile {
  const stream = inflateSync(bytes.subarray(RESOLUTION_BYTE_COUNT), {
    out: new Uint8Array(MAX_STREAM_BYTE_COUNT),
  });
  const elevationsM = new Int16Array(TILE_SAMPLE_COUNT);
  const columnCount = TILE_COLUMN_COUNT;
  let offset = 0;
  for (let rowStart = 0; rowStart < elevationsM.length; rowStart += columnCount) {
    // The prediction, regrouped: each sample rises above its south one about as its west one did.
    let riseM = 0;
    for (let index = rowStart; index < rowStart + columnCount; index++) {
      const southM = rowStart === 0 ? 0 : elevationsM[index - columnCount]!;
      const entry = stream[offset++]!;
      if (entry === ESCAPE_BYTE) {
        elevationsM[index] = stream[offset++]! | (stream[offset++]! << 8);
        riseM = elevationsM[index]! - southM;
      } else {
        riseM += entry - RESIDUAL_BIAS;
        elevationsM[index] = southM + riseM;
      }
    }
  }
  const sourceResolutionM = new DataView(bytes.buffer, bytes.byteOffset).getUint16(0, true);
  return { elevationsM, sourceResolutionM };
}
