import fc from 'fast-check';

import { openDatabase } from '~/lib/database/open-database';
import { createAlternative, createOwnProject } from '~/lib/projects/create-project';
import { DIMENSIONS_SOURCES } from '~/lib/projects/project';
import { getProject, saveOwnProject } from '~/lib/projects/project-repository';
import { projectSchema } from '~/lib/projects/project-schema';

import { openSqlJsConnection } from '../../dev/storage/sql-js-connection';
import { createIdSequence } from '../support/id-sequence';

// SQLite has no negative zero, which adding 0 removes.
const createNumber = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const createText = (maxLength) =>
  fc.oneof(
    fc.string({ unit: 'grapheme-composite', maxLength, size: 'max' }),
    fc.constantFrom("'); DROP TABLE project; --", '007', '1e3', 'null', '=1+1', 'Åsen\n"övre"\t🌲'),
  );
const name = createText(60).filter((text) => text.trim() !== '');
const turbine = fc
  .record({
    lat: createNumber(-90, 90),
    lon: createNumber(-180, 180),
    hubHeightM: createNumber(30, 300),
    rotorDiameterM: createNumber(20, 300),
    groundElevationM: fc.option(createNumber(-500, 5000)),
    dimensionsSource: fc.constantFrom(...DIMENSIONS_SOURCES),
  })
  .filter(({ hubHeightM, rotorDiameterM }) => rotorDiameterM <= 2 * hubHeightM);
const alternative = fc.record({
  name,
  turbines: fc.array(turbine, { maxLength: 100, size: 'max' }),
});
const projectValues = fc.record({
  name,
  notes: createText(500),
  alternatives: fc.array(alternative, { minLength: 1, maxLength: 10 }),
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
