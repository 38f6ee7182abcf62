import { createI18n, resolveLanguage } from './create-i18n';
import { en } from './en';
import { sv } from './sv';

function listPlaceholders(resource) {
  if (typeof resource === 'string') return [...new Set(resource.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('each Swedish text has the placeholders of its English text', () => {
  expect(listPlaceholders(sv)).toEqual(listPlaceholders(en));
});

test.each([
  ['system', ['fi', 'sv', 'en'], 'sv'],
  ['system', ['de'], 'en'],
  ['en', ['sv'], 'en'],
])('setting %s on a phone with %j gives %s', (setting, systemCodes, expected) => {
  expect(resolveLanguage(setting, systemCodes)).toBe(expected);
});

describe('without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  beforeEach(() => delete Intl.PluralRules);
  afterEach(() => Object.assign(Intl, { PluralRules }));

  test.each([
    ['en', 'common.turbineCount', 0, '0 turbines'],
    ['en', 'common.turbineCount', 1, '1 turbine'],
    ['sv', 'map.sheet.otherPart.built', 1, 'Även 1 uppfört'],
    ['sv', 'map.sheet.otherPart.built', 2, 'Även 2 uppförda'],
  ])('%s %s with count %d reads %s', (language, key, count, expected) => {
    expect(createI18n(language).t(key, { count })).toBe(expected);
  });
});
