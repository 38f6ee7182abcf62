import { sql } from 'kysely';

import { type Database, TURBINE_COLUMNS } from '~/lib/database/schema';

import type { Alternative, Project, ProjectSource, ProjectSummary } from './project';

async function listAlternatives(database: Database, projectId: string): Promise<Alternative[]> {
  const alternativeRows = await database
    .selectFrom('alternative')
    .select(['id', 'name'])
    .where('projectId', '=', projectId)
    .orderBy('order')
    .execute();
  const alternativesById = new Map<string, Alternative>(
    alternativeRows.map((row) => [row.id, { ...row, turbines: [] }]),
  );
  const turbineRows = await database
    .selectFrom('turbine')
    .select(['alternativeId', ...TURBINE_COLUMNS])
    .where('alternativeId', 'in', [...alternativesById.keys()])
    .orderBy('order')
    .execute();
  for (const { alternativeId, ...turbine } of turbineRows) {
    alternativesById.get(alternativeId)?.turbines.push(turbine);
  }
  return [...alternativesById.values()];
}

/** Resolves with null when no project has `projectId`. */
export function getProject(database: Database, projectId: string): Promise<Project | null> {
  // Holding the connection keeps a concurrent save or refresh from running between the reads.
  return database.connection().execute(async (connection) => {
    const row = await connection
      .selectFrom('project')
      .selectAll()
      .where('id', '=', projectId)
      .executeTakeFirst();
    if (!row) return null;
    const wind = await connection
      .selectFrom('windInfo')
      .select(['directionDeg', 'source', 'fetchedAt'])
      .where('projectId', '=', projectId)
      .executeTakeFirst();
    return {
      ...row,
      isAppealed: row.isAppealed === 1,
      wind: wind ?? null,
      alternatives: await listAlternatives(connection, projectId),
    };
  });
}

/** Lists the projects of `source`, last edited first. */
export async function listProjectSummaries(
  database: Database,
  source: ProjectSource,
): Promise<ProjectSummary[]> {
  const rows = await database
    .selectFrom('project')
    .leftJoin('turbine', 'turbine.alternativeId', 'project.activeAlternativeId')
    .select([
      'project.id',
      'source',
      'externalId',
      'name',
      'status',
      'municipality',
      'unpositionedTurbineCount',
      'updatedAt',
      sql<number>`(SELECT count(*) FROM alternative WHERE projectId = project.id)`.as(
        'alternativeCount',
      ),
      sql<number | null>`max(hubHeightM + rotorDiameterM / 2)`.as('maxTipHeightM'),
      // One JSON value a project crosses the native boundary far faster than one row a turbine.
      sql<string>`json_group_array(json_object('lat', lat, 'lon', lon)) FILTER (WHERE lat NOT NULL)`.as(
        'positionsJson',
      ),
    ])
    .where('source', '=', source)
    .groupBy('project.id')
    .orderBy('updatedAt', 'desc')
    .execute();
  return rows.map(({ positionsJson, ...row }) => ({
    ...row,
    turbinePositions: JSON.parse(positionsJson) as ProjectSummary['turbinePositions'],
  }));
}

function deleteOwnProjectRow(database: Database, projectId: string): Promise<unknown> {
  return database
    .deleteFrom('project')
    .where('id', '=', projectId)
    .where('source', '=', 'own')
    .execute();
}

/** Creates or replaces an own project in one transaction, exactly as given. */
export async function saveOwnProject(database: Database, project: Project): Promise<void> {
  if (project.source !== 'own') {
    throw new Error(`Project ${project.id} has source ${project.source} and is read-only`);
  }
  const { alternatives, wind, ...fields } = project;
  const projectId = project.id;
  const alternativeRows = alternatives.map(({ id, name }, order) => ({
    id,
    projectId,
    name,
    order,
  }));
  const turbineRows = alternatives.flatMap(({ id: alternativeId, turbines }) =>
    turbines.map((turbine, order) => ({ ...turbine, alternativeId, order })),
  );
  await database.transaction().execute(async (transaction) => {
    await deleteOwnProjectRow(transaction, projectId);
    await transaction
      .insertInto('project')
      .values({ ...fields, isAppealed: fields.isAppealed ? 1 : 0 })
      .execute();
    await transaction.insertInto('alternative').values(alternativeRows).execute();
    if (turbineRows.length > 0) {
      await transaction.insertInto('turbine').values(turbineRows).execute();
    }
    if (wind) {
      await transaction
        .insertInto('windInfo')
        .values({ ...wind, projectId })
        .execute();
    }
  });
}

/** Deletes an own project. Its alternatives, turbines and wind data follow by cascade. */
export async function deleteOwnProject(database: Database, projectId: string): Promise<void> {
  await deleteOwnProjectRow(database, projectId);
}
