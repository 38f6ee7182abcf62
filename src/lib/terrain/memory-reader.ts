import type { ByteReader } from '~/services/storage';

/** Reads a file that is already in memory, as build scripts and tests have it. */
export function createMemoryReader(bytes: Uint8Array): ByteReader {
  return { readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount) };
}
