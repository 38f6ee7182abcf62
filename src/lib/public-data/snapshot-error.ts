export type SnapshotErrorCode =
  'urlMissing' | 'network' | 'timeout' | 'httpStatus' | 'invalidContent' | 'tooLarge' | 'storage';

/** A snapshot could not be downloaded or was rejected. The stored projects are unchanged. */
export class SnapshotError extends Error {
  readonly code: SnapshotErrorCode;

  constructor(code: SnapshotErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
