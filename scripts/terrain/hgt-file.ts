import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { METERS_PER_LATITUDE_DEGREE } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import { NO_DATA } from '~/lib/terrain/terrain-grid';

const FILE_NAME_PATTERN = /^([NS])(\d{2})([EW])(\d{3})(?:\..+)?\.hgt(?:\.gz)?$/i;

/** A tile with a third of an arcsecond between samples has 233 MB. */
const MAX_BYTE_COUNT = 256 * 1024 * 1024;
const MIN_ELEVATION_M = -11_000;
const MAX_ELEVATION_M = 9000;

/** Sweden's lowest land is 2.4 m below sea level. Lower values are sea bed, under a visible sea. */
const MIN_LAND_ELEVATION_M = -5;

/** One degree of SRTM-format elevations. */
export interface HgtGrid {
  southWest: Position;
  sideSampleCount: number;
  /** The north-south spacing of the samples. */
  resolutionM: number;
  /** In rows from north to south, with `NO_DATA` for a void. */
  elevationsM: Int16Array;
}

export function isHgtFileName(fileName: string): boolean {
  return /^[^.].*\.hgt(\.gz)?$/i.test(fileName);
}

/** Returns the south-west corner that the name of the file at `path` states. */
export function parseHgtFileName(path: string): Position {
  const match = FILE_NAME_PATTERN.exec(basename(path).toUpperCase());
  if (!match) {
    throw new Error(`${path}: the name must state the south-west corner, as N59E015.hgt does`);
  }
  return {
    lat: Number(match[2]) * (match[1] === 'N' ? 1 : -1),
    lon: Number(match[4]) * (match[3] === 'E' ? 1 : -1),
  };
}

async function readUncompressedBytes(path: string): Promise<Buffer> {
  try {
    const bytes = await readFile(path);
    return /\.gz$/i.test(path) ? gunzipSync(bytes, { maxOutputLength: MAX_BYTE_COUNT }) : bytes;
  } catch (error) {
    throw new Error(`${path}: cannot be read (${(error as Error).message})`, { cause: error });
  }
}

export async function readHgtFile(path: string): Promise<HgtGrid> {
  const southWest = parseHgtFileName(path);
  const bytes = await readUncompressedBytes(path);
  const sideSampleCount = Math.sqrt(bytes.length / 2);
  if (!Number.isInteger(sideSampleCount) || sideSampleCount < 2) {
    throw new Error(`${path}: ${bytes.length} bytes is not a square grid of 16-bit samples`);
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const elevationsM = new Int16Array(sideSampleCount ** 2);
  for (let index = 0; index < elevationsM.length; index++) {
    const elevationM = view.getInt16(2 * index);
    if (elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M) {
      elevationsM[index] = elevationM < MIN_LAND_ELEVATION_M ? 0 : elevationM;
    } else if (elevationM === NO_DATA) {
      elevationsM[index] = elevationM;
    } else {
      throw new Error(
        `${path}: sample ${index} is ${elevationM} m; expected big-endian metres, with ${NO_DATA} for no data`,
      );
    }
  }
  const resolutionM = METERS_PER_LATITUDE_DEGREE / (sideSampleCount - 1);
  return { southWest, sideSampleCount, resolutionM, elevationsM };
}
