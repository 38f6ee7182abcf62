import type { Database } from '~/lib/database/schema';
import { compareNames } from '~/lib/i18n/formatter';

import type { Viewpoint } from './viewpoint';

/** Returns the saved viewpoints, sorted by name. */
export async function listViewpoints(database: Database): Promise<Viewpoint[]> {
  const viewpoints = await database.selectFrom('viewpoint').selectAll().execute();
  return viewpoints.sort((first, second) => compareNames(first.name, second.name));
}

/** Inserts `viewpoint`, or renames the stored one with its `id`. */
export async function saveViewpoint(database: Database, viewpoint: Viewpoint): Promise<void> {
  await database
    .insertInto('viewpoint')
    .values(viewpoint)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ name: viewpoint.name }))
    .execute();
}

export async function deleteViewpoint(database: Database, viewpointId: string): Promise<void> {
  await database.deleteFrom('viewpoint').where('id', '=', viewpointId).execute();
}
