import { validateSnapshot } from './validate-snapshot';

const HEADER = { version: 'v1', sourceName: 'Registry', sourceDate: '2026-11-20' };

function createProjects(projectCount) {
  return Array.from({ length: projectCount }, (_, index) => ({
    externalId: `id-${index}`,
    name: `Project ${index}`,
    turbines: [{ lat: 60, lon: 15 }],
  }));
}

test.each([
  { turbines: [] },
  { turbines: [{ lat: 91, lon: 15 }] },
  { turbines: [{ lat: 60, lon: -181 }] },
  { turbines: [{ lat: '60', lon: 15 }] },
  { turbines: [{ lat: 60, lon: 15, hubHeightM: 0 }] },
  { turbines: [{ lat: 60, lon: 15, rotorDiameterM: -1 }] },
  { wind: { directionDeg: 361, source: 'Atlas' } },
  { name: '  ' },
])('a project with %j is skipped', async (overrides) => {
  const [first, ...others] = createProjects(20);

  const result = await validateSnapshot({
    ...HEADER,
    projects: [{ ...first, ...overrides }, ...others],
  });

  expect(result).toMatchObject({ skippedProjectCount: 1, skippedExternalIds: ['id-0'] });
  expect(result.projects).toHaveLength(19);
});

test('exactly 5% invalid projects are accepted', async () => {
  const projects = [...createProjects(95), ...Array(5).fill(null)];

  expect((await validateSnapshot({ ...HEADER, projects })).skippedProjectCount).toBe(5);
});

test('over 5% invalid projects are rejected', async () => {
  const projects = [...createProjects(94), ...Array(5).fill(null)];

  await expect(validateSnapshot({ ...HEADER, projects })).rejects.toThrow('projects are invalid');
});

test('of two projects with one externalId the first is kept', async () => {
  const projects = createProjects(20);
  projects.push({ ...projects[0], name: 'Duplicate' });

  const result = await validateSnapshot({ ...HEADER, projects });

  expect(result.projects[0].name).toBe('Project 0');
  expect(result.skippedProjectCount).toBe(1);
});

test('an invalid sourceDate is named in the error', async () => {
  const json = { ...HEADER, sourceDate: '2026-13-40', projects: createProjects(1) };

  await expect(validateSnapshot(json)).rejects.toThrow('sourceDate');
});

test('a numeric version is read as text', async () => {
  const json = { ...HEADER, version: 7, projects: createProjects(1) };

  expect((await validateSnapshot(json)).version).toBe('7');
});
