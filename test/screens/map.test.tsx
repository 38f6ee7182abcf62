import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { advanceTime, renderApplication } from '../support/render-application';
import {
  doublePressView,
  enterText,
  fireOnView,
  pressByRole,
  pressElement,
  pressText,
  pressViews,
} from '../support/screen-driver';

const OFFLINE_BANNER = 'Offline – map may be incomplete';

async function openSheetBySearch(query) {
  await pressElement(screen.getByLabelText('Search projects'));
  fireEvent.changeText(screen.getByLabelText('Project or municipality'), query);
  await advanceTime(200);
  await pressElement(screen.getAllByTestId('project-row')[0]);
  return within(screen.getByTestId('project-sheet'));
}

const getFirstCard = () => within(screen.getAllByTestId('project-card')[0]);

describe('the map', () => {
  test('the first card is the nearest project', async () => {
    await renderApplication();
    expect(getFirstCard().getByText('Tallåsen')).toBeTruthy();
  });

  test('the Own filter leaves only own projects', async () => {
    await renderApplication({ ownProjects: [RIDGE_PROJECT] });
    await pressElement(screen.getByLabelText('Own'));
    const markerIds = screen.getByTestId('map-view').props.markers.map(({ id }) => id);
    expect(new Set(markerIds.map((id) => id.split(':')[0]))).toEqual(new Set(['ridge']));
  });

  test('the status filter hides planned projects', async () => {
    await renderApplication();
    await pressElement(screen.getByLabelText('Filter by status'));
    await pressByRole('switch', 'Planned');
    await pressByRole('button', 'Close');
    expect(getFirstCard().getByText('Korpmossen')).toBeTruthy();
  });

  test('a tap on a cluster zooms in', async () => {
    await renderApplication({ device: { locationPermission: 'denied' } });
    await pressElement(screen.getAllByTestId(/^map-marker-cluster/)[0]);
    expect(screen.getByTestId('map-view').props.camera.zoom).toBeGreaterThan(5);
  });

  test('distances show a dash when location is denied', async () => {
    await renderApplication({ device: { locationPermission: 'denied' } });
    expect(getFirstCard().getByText('—')).toBeTruthy();
  });

  test('the location card asks for the permission and then gives way to distances', async () => {
    await renderApplication({ device: { locationPermission: 'undetermined' } });
    await pressViews('location-card');
    await advanceTime(1500);
    expect(getFirstCard().getByText(/^2\.\d km$/)).toBeTruthy();
  });

  test.each([{ isOnline: false }, { map: 'failing' }])(
    'the banner appears with %j',
    async (device) => {
      await renderApplication({ device });
      expect(screen.getByText(OFFLINE_BANNER)).toBeTruthy();
    },
  );

  test('the banner disappears when the network returns', async () => {
    const app = await renderApplication({ device: { isOnline: false } });
    await app.setDeviceState({ isOnline: true });
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('search opens a project without a map token', async () => {
    await renderApplication({ device: { map: 'noToken' } });
    const sheet = await openSheetBySearch('tallasen');
    expect(sheet.getByText('View in AR')).toBeTruthy();
  });

  test('the AR button opens the nearest project once location is allowed', async () => {
    await renderApplication({ device: { locationPermission: 'undetermined' } });
    await pressViews('tab-ar');
    await advanceTime(3000);
    expect(screen).toHavePathname('/ar');
    expect(screen.getByText('Tallåsen')).toBeTruthy();
  });
});

describe('the project sheet', () => {
  test.each([
    ['tallasen', 'From SW'],
    ['tallasen', 'Hub height and rotor size are assumed'],
    ['tallasen', 'Data from Fictional sample registry, 20 Nov 2026'],
    ['algkullen', 'No wind data'],
    ['algkullen', 'Height not registered, drawn at 245 m'],
    ['algkullen', 'The real project may have more turbines, elsewhere'],
    ['lingon', '4 more turbines are registered without a position, and are not drawn'],
    ['lingon', 'Appealed'],
  ])('for %s says "%s"', async (query, expectedText) => {
    await renderApplication();
    const sheet = await openSheetBySearch(query);
    expect(sheet.getByText(expectedText)).toBeTruthy();
  });

  test("links to the area's other parts", async () => {
    await renderApplication();
    const sheet = await openSheetBySearch('hjortron');
    await pressElement(sheet.getByText('Also 63 built'));
    expect(screen.getByTestId('sheet-turbine-count')).toHaveTextContent('63');
  });

  test('names the alternative that it describes', async () => {
    await renderApplication({ ownProjects: [RIDGE_PROJECT], initialUrl: '/?projectId=ridge' });
    expect(screen.getByText('Showing “Ridge”, one of 2 alternatives')).toBeTruthy();
  });

  test('of an own project offers alternatives in place of a copy', async () => {
    await renderApplication({ ownProjects: [RIDGE_PROJECT], initialUrl: '/?projectId=ridge' });
    expect(screen.getByText('Alternatives')).toBeTruthy();
    expect(screen.queryByText('Copy as own project')).toBeNull();
  });
});

describe('between the map and other screens', () => {
  const ridgeSheet = { ownProjects: [RIDGE_PROJECT], initialUrl: '/?projectId=ridge' };

  test.each(['sheet-view-in-ar', 'sheet-viewpoint', 'sheet-alternatives', 'sheet-edit'])(
    'a double tap on %s opens one screen',
    async (testId) => {
      await renderApplication(ridgeSheet);
      await doublePressView(testId);
      act(() => router.back());
      await advanceTime(500);
      expect(screen).toHavePathname('/');
    },
  );

  test('a saved project opens on the map, although the filter hides own projects', async () => {
    await renderApplication({ settings: { mapFilter: 'public' } });
    await fireOnView('map-view', 'longPress', { lat: 59.3, lon: 14.5 });
    await pressViews('new-project-here');
    await enterText('project-name', 'Home ridge');
    await pressViews('save-project');
    expect(within(screen.getByTestId('project-sheet')).getByText('Home ridge')).toBeTruthy();
  });

  test('a discarded project opens no sheet', async () => {
    await renderApplication();
    await fireOnView('map-view', 'longPress', { lat: 59.3, lon: 14.5 });
    await pressViews('new-project-here', 'back-button', 'dialog-confirm');
    expect(screen.queryByTestId('project-sheet')).toBeNull();
  });
});

describe('startup', () => {
  test('a link does not bypass the disclaimer', async () => {
    await renderApplication({ settings: { disclaimerAccepted: false }, initialUrl: '/info' });
    expect(screen.getByText('I understand')).toBeTruthy();
  });

  test('a database that fails to open can be retried, with its projects intact', async () => {
    const app = await renderApplication({
      device: { database: 'openFailing' },
      ownProjects: [RIDGE_PROJECT],
    });
    await app.setDeviceState({ database: 'available' });
    await pressText('Try again');
    await advanceTime(1000);
    expect(screen.getByText('Ridge test')).toBeTruthy();
  });

  test('a render error gives a screen that leads back to the app', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const MapView = jest.fn(() => {
      throw new Error('MapView failed');
    });
    await renderApplication({ services: { map: { MapView } } });
    MapView.mockImplementation(() => null);
    await pressText('Try again');
    consoleError.mockRestore();
    expect(screen.getByLabelText('Search projects')).toBeTruthy();
  });
});
