import { screen } from '@testing-library/react-native';

import { getDestination } from '~/lib/geo/great-circle';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { createOwnProject, NORTH_PROJECT } from '../../dev/fixture/own-projects';
import { advanceTime, renderApplication } from '../support/render-application';
import { pressElement } from '../support/screen-driver';

function createTurbine(bearingDeg, distanceM, hubHeightM, rotorDiameterM) {
  return { ...getDestination(DEFAULT_POSITION, bearingDeg, distanceM), hubHeightM, rotorDiameterM };
}

const PROJECT = createOwnProject({
  id: 'farm',
  name: 'Farm',
  alternatives: {
    Ridge: [createTurbine(30, 2000, 160, 170), createTurbine(34, 2400, 120, 150)],
    Valley: [createTurbine(36, 3000, 120, 150)],
    // The fixture's hill at 52° and 1.3 km hides the small turbine. The last is out of range.
    Spread: [
      createTurbine(34, 2500, 179, 175),
      createTurbine(52, 2200, 30, 20),
      createTurbine(0, 45_000, 120, 150),
    ],
  },
});

async function openCompare(options = {}) {
  const app = await renderApplication({
    initialUrl: '/compare?projectId=farm',
    ownProjects: [PROJECT],
    ...options,
  });
  await advanceTime(1000);
  return app;
}

async function chooseAlternative(side, alternativeId) {
  await pressElement(screen.getByTestId(`compare-picker-${side}`));
  await pressElement(screen.getByTestId(`compare-option-${alternativeId}`));
}

function getFigures(name) {
  return [0, 1].map((side) => screen.getByTestId(`compare-${name}-${side}`).props.children);
}

test('acceptance 5: two chosen alternatives show their turbine counts and max tip heights', async () => {
  await openCompare();

  await chooseAlternative(0, 'farm-2');
  await chooseAlternative(1, 'farm-3');

  expect(getFigures('turbineCount')).toEqual(['1', '3']);
  expect(getFigures('maxTipHeight')).toEqual(['195 m', '266.5 m']);
});

test("distances are measured from the user's position", async () => {
  await openCompare();

  expect(getFigures('nearestTurbine')).toEqual(['2.0 km', '3.0 km']);
});

test('turbines behind a hill or beyond 40 km are not counted as visible', async () => {
  await openCompare({ initialUrl: '/compare?projectId=farm&alternativeId=farm-3' });

  expect(getFigures('visibleCount')).toEqual(['1 of 3', '2 of 2']);
  expect(screen.getByLabelText('Hidden. Spread: 1. Ridge: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Beyond view range. Spread: 1. Ridge: 0')).toBeOnTheScreen();
});

test('without location the distances are unknown and the counts remain', async () => {
  await openCompare({ device: { locationPermission: 'blocked' } });

  expect(getFigures('nearestTurbine')).toEqual(['—', '—']);
  expect(getFigures('turbineCount')).toEqual(['2', '1']);
});

test('distances are measured from a saved viewpoint once it is chosen', async () => {
  const viewpoint = {
    id: 'church',
    name: 'The church',
    ...getDestination(DEFAULT_POSITION, 210, 3000),
    createdAt: '2027-01-01',
  };
  await openCompare({ viewpoints: [viewpoint] });

  await pressElement(screen.getByTestId('compare-viewpoint'));
  await pressElement(screen.getByText('The church'));

  expect(getFigures('nearestTurbine')).toEqual(['5.0 km', '6.0 km']);
});

test('"View in AR" opens the alternative of its column', async () => {
  await openCompare();

  await pressElement(screen.getByRole('button', { name: 'View in AR: Valley' }));

  expect(screen).toHavePathname('/ar');
  expect(screen).toHaveSearchParams({ projectId: 'farm', alternativeId: 'farm-2' });
});

test('a project with one alternative offers to add a copy in the editor', async () => {
  await openCompare({ initialUrl: '/compare?projectId=north', ownProjects: [NORTH_PROJECT] });

  await pressElement(screen.getByRole('button', { name: 'Add alternative' }));

  expect(screen).toHavePathname('/editor');
  expect(screen.getByRole('tab', { name: /Alternative B/, selected: true })).toBeOnTheScreen();
});
