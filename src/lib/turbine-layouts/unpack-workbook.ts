import { strFromU8, Unzip, UnzipInflate, unzipSync, Zip, ZipPassThrough } from 'fflate';

import { createTimeSlicer } from '~/lib/scheduling/time-slicer';

import { BYTES_PER_MEGABYTE, IMPORT_LIMITS, LayoutError } from './layout-error';

const CHUNK_SIZE_BYTES = 16_384;

/** Returns the unpacked size of each XML part. It reads only the archive's directory. */
function listXmlParts(bytes: Uint8Array): Map<string, number> {
  const sizesByName = new Map<string, number>();
  let unpackedSizeBytes = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedSizeBytes += originalSize;
      if (/\.(?:xml|rels)$/.test(name)) sizesByName.set(name, originalSize);
      return false;
    },
  });
  if (!sizesByName.has('xl/workbook.xml')) throw new LayoutError('unsupportedFormat');
  if (unpackedSizeBytes > IMPORT_LIMITS.maxUnpackedSizeMb * BYTES_PER_MEGABYTE) {
    throw new LayoutError('unpackedTooLarge');
  }
  return sizesByName;
}

/** Can miss a row that spans two chunks, so the count is a lower bound. */
function countFilledRows(sheetXmlChunk: Uint8Array): number {
  const endedRows = strFromU8(sheetXmlChunk, true).split('</row>').slice(0, -1);
  return endedRows.filter((row) => /<\/(?:v|is)>/.test(row)).length;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Returns an uncompressed archive of the workbook's XML parts, since read-excel-file inflates a
 * part of 512 kB or more in a Worker, which Hermes lacks. It works in time slices, and stops as
 * soon as a limit is exceeded.
 */
export async function unpackWorkbook(bytes: Uint8Array): Promise<Uint8Array> {
  const unreadSizesByName = listXmlParts(bytes);
  const outputChunks: Uint8Array[] = [];
  const output = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });
  const input = new Unzip((part) => {
    // The stream can also report the parts of an embedded workbook, so the directory decides.
    const listedSizeBytes = unreadSizesByName.get(part.name);
    if (listedSizeBytes === undefined) return;
    unreadSizesByName.delete(part.name);
    const outputPart = new ZipPassThrough(part.name);
    output.add(outputPart);
    let sizeBytes = 0;
    let rowCount = 0;
    part.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      sizeBytes += chunk.length;
      if (isFinal ? sizeBytes !== listedSizeBytes : sizeBytes > listedSizeBytes) {
        throw new LayoutError('damagedWorkbook');
      }
      if (part.name.startsWith('xl/worksheets/')) rowCount += countFilledRows(chunk);
      if (rowCount > IMPORT_LIMITS.maxRowCount) throw new LayoutError('tooManyRows');
      outputPart.push(chunk, isFinal);
    };
    part.start();
  });
  input.register(UnzipInflate);

  const slicer = createTimeSlicer();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const endOffset = offset + CHUNK_SIZE_BYTES;
    input.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    await slicer.yieldIfDue();
  }
  output.end();
  return concatenateChunks(outputChunks);
}
