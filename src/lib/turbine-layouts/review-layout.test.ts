import { createLayoutTable } from '../../../dev/fixture/layout-texts';
import { getInitialLayout } from '../../../test/support/layout-files';
import { readLayoutText } from './read-layout';
import { findLayoutBlocker, formatRowRanges, listLayoutWarnings } from './review-layout';

function readLayout(text) {
  return getInitialLayout(readLayoutText(text));
}

describe('findLayoutBlocker', () => {
  it('accepts 100 turbines as the tenth alternative', () => {
    expect(findLayoutBlocker(readLayout(createLayoutTable(100)), 9)).toBeNull();
  });

  it('refuses 101 turbines', () => {
    expect(findLayoutBlocker(readLayout(createLayoutTable(101)), 0)).toEqual({
      code: 'tooManyTurbines',
      actualCount: 101,
    });
  });

  it('refuses an eleventh alternative', () => {
    expect(findLayoutBlocker(readLayout(createLayoutTable(1)), 10)).toEqual({
      code: 'tooManyAlternatives',
      actualCount: 11,
    });
  });

  it('refuses a table whose rows are all rejected', () => {
    expect(findLayoutBlocker(readLayout('X;Y\n6612757;1459750'), 0).code).toBe('noTurbines');
  });
});

describe('listLayoutWarnings', () => {
  it.each([
    ['outsideSweden', '15.1;59.6;169;162;'],
    ['duplicatePosition', '59.6;15.1;169;162;'],
    ['defaultSize', '59.7;15.1;;;'],
    ['derivedSize', '59.7;15.1;169;;'],
    ['needsCorrection', '59.7;15.1;18;11;registered'],
  ])('warns of %s', (code, line) => {
    const layout = readLayout(`Lat;Lon;Hub;Rotor;Dimensions source\n59.6;15.1;169;162;\n${line}`);
    expect(listLayoutWarnings(layout)).toEqual([{ code, rowNumbers: [3] }]);
  });
});

it('formats consecutive row numbers as ranges', () => {
  expect(formatRowRanges([7, 2, 3, 4, 4, 10])).toBe('2–4, 7, 10');
});
