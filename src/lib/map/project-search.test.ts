import { createProjectSummary } from '../../../dev/fixture/project-summary';
import { createSearchIndex, searchProjects } from './project-search';

const index = createSearchIndex([
  createProjectSummary('Östra Åsen', { municipality: 'Malung-Sälen' }),
  createProjectSummary('Åsen', { municipality: 'Ånge', status: 'built' }),
  createProjectSummary('Äspåsen', { municipality: 'Ånge' }),
  createProjectSummary('Tallåsen', { municipality: 'Degerfors' }),
  createProjectSummary('100% vind', { municipality: null }),
]);

const searchNames = (query) => searchProjects(index, query).map(({ name }) => name);

test.each(['Tallåsen', 'TALLÅSEN', 'tallasen', '  talla ', 'Talla\u030asen'])(
  '%j finds Tallåsen',
  (query) => {
    expect(searchNames(query)).toEqual(['Tallåsen']);
  },
);

test('a municipality matches with a space in place of its hyphen', () => {
  expect(searchNames('malung salen')).toEqual(['Östra Åsen']);
});

test('every word must match, in the name or the municipality', () => {
  expect(searchNames('ange asp')).toEqual(['Äspåsen']);
});

test('a name that starts with the query is first, and the others follow in Swedish order', () => {
  expect(searchNames('asen')).toEqual(['Åsen', 'Tallåsen', 'Äspåsen', 'Östra Åsen']);
});

test('a planned project precedes a built one', () => {
  expect(searchNames('ånge')).toEqual(['Äspåsen', 'Åsen']);
});

test('a wildcard character is ordinary text', () => {
  expect(searchNames('%')).toEqual(['100% vind']);
});

test('a blank query finds nothing', () => {
  expect(searchNames('  ')).toEqual([]);
});
