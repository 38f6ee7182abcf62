import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const OUTPUT_DIRECTORY = 'dist';
export const PLATFORMS = ['ios', 'android'] as const;

/** The first eight bytes of every Hermes bytecode file. */
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

/** A key of NativeWind's compiled style sheet, for a class that every screen uses. */
const COMPILED_STYLE_MARKER = '"bg-background":{';

export interface ExportedBundle {
  platform: (typeof PLATFORMS)[number];
  sizeBytes: number;
  isHermesBytecode: boolean;
  hasCompiledStyles: boolean;
  /** The module paths in the source map, from the project's root, such as `/src/entry.tsx`. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<ExportedBundle['platform'], { bundle: string }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

/** Reads what `expo export --source-maps` wrote to `OUTPUT_DIRECTORY`. */
export function readExportedBundles(): ExportedBundle[] {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources, sourcesContent } = readJson<SourceMap>(`${bundlePath}.map`);
    return {
      platform,
      sizeBytes: statSync(bundlePath).size,
      isHermesBytecode: readFileSync(bundlePath).toString('hex', 0, 8) === HERMES_MAGIC_HEX,
      hasCompiledStyles: sourcesContent.some((source) => source?.includes(COMPILED_STYLE_MARKER)),
      sourcePaths: sources,
    };
  });
}
