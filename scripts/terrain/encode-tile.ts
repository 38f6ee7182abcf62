import { constants, deflateRawSync } from 'node:zlib';

import type { TerrainTile } from '~/lib/terrain/terrain-grid';
import {
  ESCAPE_BYTE,
  MAX_STREAM_BYTE_COUNT,
  predictSample,
  RESIDUAL_BIAS,
  RESOLUTION_BYTE_COUNT,
} from '~/lib/terrain/tile-format';

/** The inverse of `decodeTile`. */
export function encodeTile({ elevationsM, sourceResolutionM }: TerrainTile): Uint8Array {
  const stream = Buffer.alloc(MAX_STREAM_BYTE_COUNT);
  // tsx makes each read of an import a getter call, which would dominate this loop.
  const [predict, bias, escapeByte] = [predictSample, RESIDUAL_BIAS, ESCAPE_BYTE];
  let byteCount = 0;
  for (let index = 0; index < elevationsM.length; index++) {
    const elevationM = elevationsM[index]!;
    const entry = elevationM - predict(elevationsM, index) + bias;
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
