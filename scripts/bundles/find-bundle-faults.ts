import type { ExportedBundle } from './exported-bundles';

const ENTRY_PATH = '/src/entry.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|\/node_modules\/(maplibre-gl|sql\.js)\//;

/** Returns one message for each reason why `bundle` must not ship. */
export function findBundleFaults(bundle: ExportedBundle): string[] {
  const faults = bundle.sourcePaths
    .filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `contains the development module ${sourcePath}`);
  // If the source map's path format changed, the pattern would match nothing and pass silently.
  if (!bundle.sourcePaths.includes(ENTRY_PATH)) faults.push(`has no source ${ENTRY_PATH}`);
  if (!bundle.isHermesBytecode) faults.push('is not Hermes bytecode');
  // Another Metro process that starts during the export empties NativeWind's cache files.
  if (!bundle.hasCompiledStyles) faults.push('has no compiled styles');
  return faults.map((fault) => `The ${bundle.platform} bundle ${fault}`);
}
