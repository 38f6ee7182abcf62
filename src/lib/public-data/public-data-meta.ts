import type { Database, DatabaseSchema } from '~/lib/database/schema';

export type PublicDataMeta = Omit<DatabaseSchema['publicDataMeta'], 'id'>;

/** Resolves with null until a snapshot has been imported. */
export async function getPublicDataMeta(database: Database): Promise<PublicDataMeta | null> {
  const meta = await database
    .selectFrom('publicDataMeta')
    .select([
      'version',
      'sourceName',
      'sourceDate',
      'fetchedAt',
      'projectCount',
      'skippedProjectCount',
    ])
    .executeTakeFirst();
  return meta ?? null;
}

export async function savePublicDataMeta(database: Database, meta: PublicDataMeta): Promise<void> {
  await database
    .insertInto('publicDataMeta')
    .values({ ...meta, id: 1 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(meta))
    .execute();
}
