import { decodeSnapshotDimensions } from '~/lib/public-data/snapshot-dimensions';
import type { SnapshotProject } from '~/lib/public-data/snapshot-schema';

import { countValues } from '../count-values';
import type { RegistryConversion } from './convert-registry';
import type { RegistryWorkbook } from './read-workbook';

/** Describes what the conversion kept and left out. Every row is in exactly one count. */
export function formatReport(workbook: RegistryWorkbook, conversion: RegistryConversion): string {
  const { projects, sourceDate, excludedStatuses, unknownStatuses, unpositionedProjects } =
    conversion;
  const statuses = projects.flatMap(({ status, turbines }) => turbines.map(() => status));
  const dimensionsSources = projects.flatMap(({ turbines }) =>
    turbines.map((turbine) => decodeSnapshotDimensions(turbine).dimensionsSource),
  );
  return [
    `Read ${workbook.rows.length} rows from sheets: ${workbook.turbineSheetNames.join(', ')}`,
    `Ignored sheets without the turbine columns: ${workbook.ignoredSheetNames.join(', ') || 'none'}`,
    `Kept ${projects.length} projects, ${statuses.length} turbines (source date ${sourceDate})`,
    `  turbines by status: ${formatCounts(statuses)}`,
    `  turbines by dimensions source: ${formatCounts(dimensionsSources)}`,
    `  rows mapped to unknown: ${formatCounts(unknownStatuses)}`,
    'Left out',
    `  rows by status: ${formatCounts(excludedStatuses)}`,
    `  rows without a position in kept projects: ${countUnpositionedTurbines(projects)}`,
    `  projects without any position: ${unpositionedProjects.length}` +
      ` (${countUnpositionedTurbines(unpositionedProjects)} rows)`,
  ].join('\n');
}

function formatCounts(values: readonly string[]): string {
  const counts = countValues(values).map(([value, count]) => `${count} ${value}`);
  return counts.join(', ') || 'none';
}

function countUnpositionedTurbines(projects: readonly SnapshotProject[]): number {
  return projects.reduce((sum, project) => sum + (project.unpositionedTurbineCount ?? 0), 0);
}
