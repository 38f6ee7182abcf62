import { constants, deflateRawSync } from 'node:zlib';

import { type TerrainTile, TILE_COLUMN_COUNT } from '~/lib/terrain/terrain-grid';
import {
  ESCAPE_BYTE,
  MAX_STREAM_BYTE_COUNT,
  RESIDUAL_BIAS,
  RESOLUTION_BYTE_COUNT,
} from '~/lib/terrain/tile-format';

function predictSample(elevationsM: Int16Array, index: number, columnCount: number): number {
  const hasWest = index % columnCount > 0;
  const hasSouth = index >= columnCount;
  const westM = hasWest ? elevationsM[index - 1]! : 0;
  const southM = hasSouth ? elevationsM[index - columnCount]! : 0;
  const southWestM = hasWest && hasSouth ? elevationsM[index - columnCount - 1]! : 0;
  return westM + southM - southWestM;
}

/** The inverse of `decodeTile`. */
export function encodeTile({ elevationsM, sourceResolutionM }: TerrainTile): Uint8Array {
  const stream = Buffer.alloc(MAX_STREAM_BYTE_COUNT);
  // tsx makes each read of an import a getter call, which would dominate this loop.
  const [columnCount, bias, escapeByte] = [TILE_COLUMN_COUNT, RESIDUAL_BIAS, ESCAPE_BYTE];
  let byteCount = 0;
  for (let index = 0; index < elevationsM.length; index++) {
    const elevationM = elevationsM[index]!;
    const entry = elevationM - predictSample(elevationsM, index, columnCount) + bias;
    if (entry >= 0 && entry < escapeByte) {
      stream[byteCount++] = entry;
    } else {
      stream[byteCount++] = escapeByte;
      byteCount = stream.writeInt16LE(elevationM, byteCount);
    }
  }
  const resolution = Buffer.alloc(RESOLUTION_BYTE_COUNT);
  resolution.writeUInt16LE(Math.min(0xffff, Math.ceil(sourceResolutionM)));
  // Residuals are noise apart from runs on lakes, so a search for longer matches only adds bytes.
  const deflated = deflateRawSync(stream.subarray(0, byteCount), { strategy: constants.Z_RLE });
  return Buffer.concat([resolution, deflated]);
}
