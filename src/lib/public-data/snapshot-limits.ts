/** The deadline for the whole download, not an idle timeout. */
export const DOWNLOAD_TIMEOUT_MS = 15_000;
export const MAX_SNAPSHOT_SIZE_BYTES = 50_000_000;
export const MAX_SNAPSHOT_TURBINE_COUNT = 500_000;
/** A larger share of invalid projects indicates a changed format, and fails the import. */
export const MAX_INVALID_PROJECT_RATIO = 0.05;
