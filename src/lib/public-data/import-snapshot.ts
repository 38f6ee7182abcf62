import { insertRows, selectValues } from '~/lib/database/bulk-statements';
import type { Database } from '~/lib/database/schema';
import { createTimeSlicer } from '~/lib/scheduling/time-slicer';

import { type PublicDataMeta, savePublicDataMeta } from './public-data-meta';
import { createPublicProjectRows, type ImportContext } from './public-project-rows';
import { getSnapshotHeader, type SnapshotProject } from './snapshot-schema';
import type { ValidatedSnapshot } from './validate-snapshot';

/** Preparing one batch must fit in a frame on a phone. */
const BATCH_ROW_COUNT = 500;

export interface ImportOptions extends ImportContext {
  onProgress?: (fraction: number) => void;
}

/**
 * Replaces the public projects by `externalId` in one transaction, yielding between batches.
 * A project that was already stored keeps its id and the id of its alternative.
 */
export function importSnapshot(
  database: Database,
  snapshot: ValidatedSnapshot,
  options: ImportOptions,
): Promise<PublicDataMeta> {
  return database.transaction().execute(async (transaction) => {
    const slicer = createTimeSlicer();
    let importedCount = 0;
    for (const batch of splitIntoBatches(snapshot.projects)) {
      await replaceProjects(transaction, batch, options);
      importedCount += batch.length;
      options.onProgress?.(importedCount / snapshot.projects.length);
      await slicer.yieldIfDue();
    }
    await deleteAbsentProjects(transaction, snapshot);

    const meta: PublicDataMeta = {
      ...getSnapshotHeader(snapshot),
      fetchedAt: options.fetchedAt,
      projectCount: await countPublicProjects(transaction),
      skippedProjectCount: snapshot.skippedProjectCount,
    };
    await savePublicDataMeta(transaction, meta);
    return meta;
  });
}

function splitIntoBatches(projects: readonly SnapshotProject[]): SnapshotProject[][] {
  const batches: SnapshotProject[][] = [];
  let rowCount = BATCH_ROW_COUNT;
  for (const project of projects) {
    if (rowCount >= BATCH_ROW_COUNT) {
      batches.push([]);
      rowCount = 0;
    }
    batches[batches.length - 1]?.push(project);
    // One project row and one alternative row precede the turbine rows.
    rowCount += 2 + project.turbines.length;
  }
  return batches;
}

async function replaceProjects(
  transaction: Database,
  projects: readonly SnapshotProject[],
  context: ImportContext,
): Promise<void> {
  const deletedRows = await transaction
    .deleteFrom('project')
    .where('externalId', 'in', selectValues(projects.map(({ externalId }) => externalId)))
    .where('source', '=', 'public')
    .returning(['externalId', 'id', 'activeAlternativeId', 'createdAt'])
    .execute();
  const identitiesByExternalId = new Map(deletedRows.map((row) => [row.externalId, row]));
  const rows = projects.map((project) =>
    createPublicProjectRows(project, identitiesByExternalId.get(project.externalId), context),
  );

  const projectRows = rows.map(({ project }) => project);
  const alternativeRows = rows.map(({ alternative }) => alternative);
  const turbineRows = rows.flatMap(({ turbines }) => turbines);
  const windRows = rows.flatMap(({ windInfo }) => windInfo ?? []);
  await insertRows(transaction, 'project', projectRows);
  await insertRows(transaction, 'alternative', alternativeRows);
  await insertRows(transaction, 'turbine', turbineRows);
  await insertRows(transaction, 'windInfo', windRows);
}

async function deleteAbsentProjects(
  transaction: Database,
  { projects, skippedExternalIds }: ValidatedSnapshot,
): Promise<void> {
  const retainedIds = projects.map(({ externalId }) => externalId).concat(skippedExternalIds);
  await transaction
    .deleteFrom('project')
    .where('source', '=', 'public')
    .where('externalId', 'not in', selectValues(retainedIds))
    .execute();
}

async function countPublicProjects(transaction: Database): Promise<number> {
  const { projectCount } = await transaction
    .selectFrom('project')
    .select(({ fn }) => fn.countAll<number>().as('projectCount'))
    .where('source', '=', 'public')
    .executeTakeFirstOrThrow();
  return projectCount;
}
