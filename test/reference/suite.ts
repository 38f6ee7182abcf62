export interface SuiteContext {
  /** Returns the path of `relativePath` in $REFERENCE_DIRECTORY. */
  getReferencePath(relativePath: string): string;
  /** Parses a JSON file in $REFERENCE_DIRECTORY. */
  readCases<Cases>(fileName: string): Cases;
  /** Returns $TERRAIN_DIRECTORY, and throws when it does not exist. */
  getTerrainDirectory(): string;
}

export interface SuiteResult {
  /** The measured figures, on one line. */
  summary: string;
  /** One message for each failed case or missed tolerance. Empty when the suite passes. */
  failures: string[];
}

export type RunSuite = (context: SuiteContext) => Promise<SuiteResult>;
