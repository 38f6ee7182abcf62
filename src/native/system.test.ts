import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { createSystemService } from './system';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

function collectForegroundChanges(appStates) {
  const changes = [];
  createSystemService().watchIsForeground((isForeground) => changes.push(isForeground));
  appStates.forEach((appState) => AppState.addEventListener.mock.calls[0][1](appState));
  return changes;
}

beforeEach(() => jest.clearAllMocks());

test("iOS's inactive state around a permission dialog is not a change", () => {
  expect(collectForegroundChanges(['inactive', 'active'])).toEqual([]);
});

test('reports leaving for the background and returning', () => {
  expect(collectForegroundChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('an unknown connection state counts as online', () => {
  const states = [];
  createSystemService().watchIsOnline((isOnline) => states.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.calls[0];
  [null, false, true].forEach((isConnected) => emitState({ isConnected }));
  expect(states).toEqual([true, false, true]);
});

test('sends no reachability request to a third party', () => {
  createSystemService();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('releasing one wake lock leaves another in place', () => {
  const system = createSystemService();
  const releaseFirst = system.keepScreenAwake();
  system.keepScreenAwake();
  releaseFirst();
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  expect(secondTag).not.toBe(firstTag);
});
