import { DEFAULT_PREVIEW_STATE } from './preview-state';
import { formatUrlParameters, parseUrlParameters } from './url-parameters';

test('every state value survives formatting and parsing', () => {
  const state = { ...DEFAULT_PREVIEW_STATE, pitchDeg: -2.5, time: '2027-06-21T08:00:00+02:00' };

  expect(parseUrlParameters(formatUrlParameters(state))).toEqual(state);
});

test('the parameters of a route are ignored', () => {
  const parameters = new URLSearchParams('projectId=ridge&lat=59&isOnline=false');

  expect(parseUrlParameters(parameters)).toEqual({ isOnline: false });
});

test('the error names each invalid parameter', () => {
  const parameters = new URLSearchParams('position=59&camera=broken&headingDeg=90');

  expect(() => parseUrlParameters(parameters)).toThrow(
    'Invalid URL parameters: position=59, camera=broken',
  );
});
