import { parseDecimal } from './parse-decimal';

test.each([
  ['120', 120],
  [' 166,5 ', 166.5],
  ['166.5', 166.5],
  ['166,', 166],
  [',5', 0.5],
  ['−3,5', -3.5],
  ['1\u00a0200,5', 1200.5],
])('reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '-', '12abc', '1e3', '0x10', 'Infinity', '1,2,3', '1.200,5', '12 5'])(
  'rejects %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
