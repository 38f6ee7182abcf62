import { createLayoutTable } from '../../../dev/fixture/layout-texts';
import { readTextLayout } from '../../../test/support/layout-files';
import { findLayoutBlocker, formatRowRanges, listLayoutWarnings } from './review-layout';

describe('findLayoutBlocker', () => {
  it('accepts 100 turbines as the tenth alternative', () => {
    expect(findLayoutBlocker(readTextLayout(createLayoutTable(100)), 9)).toBeNull();
  });

  it('refuses 101 turbines', () => {
    expect(findLayoutBlocker(readTextLayout(createLayoutTable(101)), 0)).toEqual({
      code: 'tooManyTurbines',
      actualCount: 101,
    });
  });

  it('refuses an eleventh alternative', () => {
    expect(findLayoutBlocker(readTextLayout(createLayoutTable(1)), 10)).toEqual({
      code: 'tooManyAlternatives',
      actualCount: 11,
    });
  });

  it('refuses a table whose rows are all rejected', () => {
    expect(findLayoutBlocker(readTextLayout('X;Y\n6612757;1459750'), 0).code).toBe('noTurbines');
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
    const layout = readTextLayout(
      `Lat;Lon;Hub;Rotor;Dimensions source\n59.6;15.1;169;162;\n${line}`,
    );
    expect(listLayoutWarnings(layout)).toEqual([{ code, rowNumbers: [3] }]);
  });
});

it('formats consecutive row numbers as ranges', () => {
  expect(formatRowRanges([7, 2, 3, 4, 4, 10])).toBe('2–4, 7, 10');
});
