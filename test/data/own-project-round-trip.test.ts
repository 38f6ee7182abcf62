import fc from 'fast-check';

import { openDatabase } from '~/lib/database/open-database';
import { createAlternative, createOwnProject } from '~/lib/projects/create-project';
import { getProject, saveOwnProject } from '~/lib/projects/project-repository';
import { projectSchema } from '~/lib/projects/project-schema';

import { openSqlJsConnection } from '../../dev/storage/sql-js-connection';
import { createIdSequence } from '../support/id-sequence';
import { anyAlternative } from '../support/project-arbitraries';

const createText = (maxLength) =>
  fc.oneof(
    fc.string({ unit: 'grapheme-composite', maxLength, size: 'max' }),
    fc.constantFrom("'); DROP TABLE project; --", '007', '1e3', 'null', '=1+1', 'Åsen\n"övre"\t🌲'),
  );
const name = createText(60).filter((text) => text.trim() !== '');
const projectValues = fc.record({
  name,
  notes: createText(500),
  alternatives: fc.array(anyAlternative(name), { minLength: 1, maxLength: 10 }),
  activeIndex: fc.nat(),
});

test('any valid project reads back as saved, also over an earlier version', async () => {
  const database = await openDatabase(await openSqlJsConnection());
  const createId = createIdSequence();
  const emptyProject = createOwnProject('Empty', { name: 'A', turbines: [] }, createId);

  const property = fc.asyncProperty(projectValues, async ({ activeIndex, ...values }) => {
    const alternatives = values.alternatives.map((alternativeValues) =>
      createAlternative(alternativeValues, createId),
    );
    const activeAlternativeId = alternatives[activeIndex % alternatives.length].id;
    const project = { ...emptyProject, ...values, alternatives, activeAlternativeId };
    fc.pre(projectSchema.safeParse(project).success);
    await saveOwnProject(database, project);
    expect(await getProject(database, project.id)).toEqual(project);
  });
  await fc.assert(property, { seed: 2027, numRuns: 40 });
});
