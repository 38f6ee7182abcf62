import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createI18n } from '~/lib/i18n/create-i18n';
import { PROJECT_STATUSES } from '~/lib/projects/project';
import { projectSchema } from '~/lib/projects/project-schema';

import { createOwnProject, RIDGE_PROJECT } from '../../../dev/fixture/own-projects';
import { createPickedFile, getInitialLayout } from '../../../test/support/layout-files';
import { anyAlternative, anyNumber } from '../../../test/support/project-arbitraries';
import { createImportedProject, getAlternativeValues } from './create-imported-project';
import { createFileName } from './file-name';
import { readLayoutFile, readLayoutText } from './read-layout';
import { writeAlternativeCsv } from './write-alternative-csv';
import { writeProjectGeoJson } from './write-project-geojson';

const createText = (maxLength) =>
  fc.string({
    unit: fc.oneof(
      fc.constantFrom(...'åÖ =+"\';\n'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
    maxLength,
  });
const anyName = createText(60)
  .map((text) => text.trim())
  .filter((text) => text !== '');

const anyProject = fc
  .tuple(
    fc.record({
      name: anyName,
      notes: createText(500),
      status: fc.constantFrom(...PROJECT_STATUSES),
      municipality: fc.option(anyName),
      wind: fc.option(
        fc.record({
          directionDeg: anyNumber(0, 360),
          source: anyName,
          fetchedAt: fc.constant('2027-01-02'),
        }),
      ),
      unpositionedTurbineCount: fc.nat(200),
      isAppealed: fc.boolean(),
    }),
    fc.array(anyAlternative(anyName, 12), {
      minLength: 1,
      maxLength: 10,
    }),
    fc.nat(),
  )
  .map(([metadata, alternatives, index]) =>
    createImportedProject(metadata, alternatives, index % alternatives.length, randomUUID),
  );

/** An import is a new project, so its ids and timestamps differ. */
function removeIdentity({
  id,
  createdAt,
  updatedAt,
  activeAlternativeId,
  alternatives,
  ...fields
}) {
  return {
    ...fields,
    alternatives: alternatives.map((alternative) => ({
      name: alternative.name,
      isActive: alternative.id === activeAlternativeId,
      turbines: alternative.turbines.map((turbine) => ({ ...turbine, id: null })),
    })),
  };
}

async function restoreProject(project) {
  const { name, text } = writeProjectGeoJson(project);
  const { metadata, layout } = await readLayoutFile(createPickedFile(name, text));
  return createImportedProject(
    metadata,
    getAlternativeValues(layout, 'A'),
    layout.activeAlternativeIndex,
    randomUUID,
  );
}

function writeCsv(name, turbines, language = 'sv') {
  const i18n = createI18n(language);
  const [alternative] = createOwnProject({
    id: 'csv',
    name,
    alternatives: { [name]: turbines },
  }).alternatives;
  return writeAlternativeCsv(name, alternative, (column) => i18n.t(`files.csvHeaders.${column}`))
    .text;
}

const SMALL_TURBINE = {
  lat: 59.5,
  lon: 15.5,
  hubHeightM: 18,
  rotorDiameterM: 11,
  dimensionsSource: 'registered',
};

describe('project GeoJSON', () => {
  it('returns any valid project unchanged', async () => {
    await fc.assert(
      fc.asyncProperty(anyProject, async (project) => {
        expect(projectSchema.safeParse(project).success).toBe(true);
        expect(removeIdentity(await restoreProject(project))).toEqual(removeIdentity(project));
      }),
      { seed: 3006, numRuns: 150 },
    );
  });

  it("restores a copied turbine that is outside the editor's ranges", async () => {
    const project = createOwnProject({
      id: 'copy',
      name: 'Copy',
      alternatives: { A: [SMALL_TURBINE] },
    });
    expect(removeIdentity(await restoreProject(project))).toEqual(removeIdentity(project));
  });

  it('restores a draft whose notes are too long to save', async () => {
    const notes = 'x'.repeat(600);
    expect((await restoreProject({ ...RIDGE_PROJECT, notes })).notes).toBe(notes);
  });

  it('keeps the alternatives when GIS software drops the foreign member', () => {
    const document = {
      ...JSON.parse(writeProjectGeoJson(RIDGE_PROJECT).text),
      vindsikt: undefined,
    };
    const { alternatives } = getInitialLayout(readLayoutText(JSON.stringify(document)));
    expect(alternatives.map(({ name, turbines }) => [name, turbines.length])).toEqual([
      ['Ridge', 5],
      ['Valley', 3],
    ]);
  });

  it('restores a file that GIS software converted to SWEREF 99 TM', () => {
    const document = JSON.parse(writeProjectGeoJson(RIDGE_PROJECT).text);
    document.features[0].geometry.coordinates = [348083.148, 6989134.048];
    const { layout } = readLayoutText(JSON.stringify(document));
    expect(layout.alternatives[0].turbines[0].values).toMatchObject({
      lat: expect.closeTo(63, 6),
      lon: expect.closeTo(12, 6),
    });
  });

  it('reports a damaged feature and restores the others', () => {
    const document = JSON.parse(writeProjectGeoJson(RIDGE_PROJECT).text);
    document.features[1].properties.hubHeightM = null;
    const { layout } = readLayoutText(JSON.stringify(document));
    expect(layout.rejectedRows).toMatchObject([{ rowNumber: 2, text: 'properties.hubHeightM' }]);
    expect(layout.alternatives[0].turbines).toHaveLength(4);
  });
});

describe('alternative CSV', () => {
  it('has a byte order mark, semicolons, decimal commas and both systems', () => {
    expect(writeCsv('Åsen', [{ lat: 63, lon: 12, hubHeightM: 166.5, groundElevationM: -2 }])).toBe(
      '\ufeffProjekt;Alternativ;Verk;Latitud (WGS 84);Longitud (WGS 84);Nord (SWEREF 99 TM);Öst (SWEREF 99 TM);' +
        'Navhöjd (m);Rotordiameter (m);Totalhöjd (m);Markhöjd (möh);Måttens källa\r\n' +
        'Åsen;Åsen;1;63;12;6989134,05;348083,15;166,5;170;251,5;-2;entered\r\n',
    );
  });

  it.each(['=1+1', '+46', '-5', '@SUM(A1)', "'=1"])('keeps the name %s as text', (name) => {
    const text = writeCsv(name, [SMALL_TURBINE]);
    expect(text).toContain(`\r\n'${name};'${name};`);
    expect(getInitialLayout(readLayoutText(text)).alternatives[0].name).toBe(name);
  });

  it.each(['en', 'sv'])('imports again with %s headers', (language) => {
    const turbine = { ...SMALL_TURBINE, groundElevationM: 1050.5 };
    const { alternatives } = getInitialLayout(
      readLayoutText(writeCsv('A; "B"', [turbine], language)),
    );
    const values = { ...turbine, lat: expect.closeTo(59.5, 6), lon: expect.closeTo(15.5, 6) };
    expect(alternatives).toMatchObject([{ name: 'A; "B"', turbines: [{ values }] }]);
  });

  it('imports a turbine outside Sweden again, however late it comes', () => {
    const turbines = [...new Array(60).fill(SMALL_TURBINE), { lat: 48.5, lon: -4.5 }];
    const { alternatives } = getInitialLayout(readLayoutText(writeCsv('A', turbines)));
    expect(alternatives[0].turbines.at(-1).values).toMatchObject({ lat: 48.5, lon: -4.5 });
  });
});

describe('createFileName', () => {
  it.each([
    ['Tallåsen (kopia)', 'Tallåsen (kopia).csv'],
    ['../../etc/passwd', 'etc passwd.csv'],
    ['A\\B: 50% #2?', 'A B 50 2.csv'],
    ['..', 'Vindsikt.csv'],
    ['nul', 'Vindsikt nul.csv'],
  ])('turns %j into %j', (name, expected) => {
    expect(createFileName(name, 'csv')).toBe(expected);
  });

  it('stays within 255 bytes', () => {
    expect(Buffer.byteLength(createFileName('🌬'.repeat(120), 'geojson'))).toBeLessThanOrEqual(255);
  });
});
