import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import { Notice } from './notice';
import { SheetProvider, useModalSheet } from './sheet-provider';
import { TextField } from './text-field';

function OpenSheet({ isModal }) {
  useModalSheet(isModal);
  return null;
}

function createScreen(sheet) {
  return (
    <SheetProvider>
      <Text>Screen</Text>
      {sheet}
    </SheetProvider>
  );
}

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

beforeEach(() => jest.clearAllMocks());

test('a modal sheet hides the screen until it closes', () => {
  render(createScreen(<OpenSheet isModal />));
  expect(screen.queryByText('Screen')).toBeNull();
  screen.rerender(createScreen(null));
  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test('a non-modal sheet leaves the screen accessible', () => {
  render(createScreen(<OpenSheet isModal={false} />));
  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test('iOS announces a failure notice, and not an informational one', () => {
  render(<Notice message="Heights are assumed" />);
  render(<Notice tone="danger" message="Could not save" />);
  expect(getAnnouncements()).toEqual(['Could not save']);
});

test("iOS announces a field's error once", () => {
  render(<TextField label="Hub height" value="1" errorMessage="Too low" />);
  screen.rerender(<TextField label="Hub height" value="12" errorMessage="Too low" />);
  expect(getAnnouncements()).toEqual(['Too low']);
});
