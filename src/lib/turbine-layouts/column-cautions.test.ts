import { getColumnCaution } from './column-cautions';
import { assignColumnRole } from './layout';
import { readLayoutText } from './read-layout';

function readTable(...lines) {
  return readLayoutText(lines.join('\n')).tables[0];
}

function listCautions(table, mapping = table.detectedMapping) {
  return table.headers.map((_header, index) => getColumnCaution(table, mapping, index));
}

it.each([
  ['Totalhöjd ändring', 'repeatedValue'],
  ['Totalhöjd (möh)', 'aboveSeaLevel'],
  ['Höjd', 'unspecifiedHeight'],
  ['Latitud', null],
  ['Kommun', null],
])('gives the unused column %j the caution %s', (header, caution) => {
  const table = readTable(`N;E;Totalhöjd;${header}`, '6610529;505172;250;290');
  expect(listCautions(table)).toEqual([null, null, null, caution]);
});

it('points out the second of two tables side by side', () => {
  const table = readTable('N;E;N;E', '6610529;505172;6608860;506553');
  expect(listCautions(table)).toEqual([null, null, 'repeatedAxis', 'repeatedAxis']);
});

it.each([
  ['Alla höjder i möh', [null, null, 'titleSeaLevel']],
  ['Koordinater i UTM zon 34', [null, 'titleSystem', null]],
  ['Koordinater i SWEREF 99 TM', [null, null, null]],
])('applies the title %j to the columns that it may describe', (title, cautions) => {
  expect(listCautions(readTable(title, 'N;E;Totalhöjd', '6610529;505172;400'))).toEqual(cautions);
});

it('drops the caution about an unspecified height once the user assigns the column', () => {
  const table = readTable('N;E;Höjd', '6610529;505172;250');
  const mapping = assignColumnRole(table.detectedMapping, 2, 'totalHeight');
  expect(listCautions(table, mapping)).toEqual([null, null, null]);
});
