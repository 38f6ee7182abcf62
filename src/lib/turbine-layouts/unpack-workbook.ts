import { strFromU8, Unzip, UnzipInflate, unzipSync, Zip, ZipPassThrough } from 'fflate';

import { createTimeSlicer } from '~/lib/scheduling/time-slicer';

import { BYTES_PER_MEGABYTE, IMPORT_LIMITS, LayoutError } from './layout-error';

const CHUNK_SIZE_BYTES = 16_384;

function checkUnpackedSize(sizeBytes: number): void {
  if (sizeBytes > IMPORT_LIMITS.maxUnpackedSizeMb * BYTES_PER_MEGABYTE) {
    throw new LayoutError('unpackedTooLarge');
  }
}

/** Reads only the archive's directory. */
function checkArchive(bytes: Uint8Array): void {
  let listedSizeBytes = 0;
  let isWorkbook = false;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      listedSizeBytes += originalSize;
      isWorkbook ||= name === 'xl/workbook.xml';
      return false;
    },
  });
  if (!isWorkbook) throw new LayoutError('unsupportedFormat');
  checkUnpackedSize(listedSizeBytes);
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
  checkArchive(bytes);
  const outputChunks: Uint8Array[] = [];
  const output = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });
  let unpackedSizeBytes = 0;
  const input = new Unzip((part) => {
    if (!/\.(?:xml|rels)$/.test(part.name)) return;
    const outputPart = new ZipPassThrough(part.name);
    output.add(outputPart);
    let rowCount = 0;
    part.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      // The directory of a damaged archive can understate the sizes.
      unpackedSizeBytes += chunk.length;
      checkUnpackedSize(unpackedSizeBytes);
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
