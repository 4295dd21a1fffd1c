import { COUNTRIES } from '../domain/countries';
import { listTimezones, suggestRegionalSettings } from '../domain/regionalSettings';
import strings from '../strings.en.json';

test.each([
  { timezone: 'Australia/Melbourne', country: 'AU', region: 'VIC', currency: 'AUD' },
  { timezone: 'Australia/Sydney', country: 'AU', region: 'NSW', currency: 'AUD' },
  { timezone: 'Pacific/Auckland', country: 'NZ', region: '', currency: 'NZD' },
  { timezone: 'America/Denver', country: 'US', region: '', currency: 'USD' },
])('suggests $country for a phone in $timezone', expectedSettings => {
  expect(suggestRegionalSettings(expectedSettings.timezone)).toEqual(expectedSettings);
});

test('suggests Australia for an unlisted time zone', () => {
  expect(suggestRegionalSettings('UTC')).toEqual({
    country: 'AU',
    region: '',
    timezone: 'Australia/Sydney',
    currency: 'AUD',
  });
});

test("lists an unlisted country's current time zone", () => {
  expect(listTimezones('KE', 'Africa/Nairobi')).toEqual(['Africa/Nairobi']);
});

test('offers only valid time zones', () => {
  const timezones = Object.values(COUNTRIES).flatMap(country => country.timezones);

  expect(() => timezones.map(timeZone => new Intl.DateTimeFormat('en', { timeZone }))).not.toThrow();
});

test('has a name for every country', () => {
  expect(new Set(Object.keys(strings.countries))).toEqual(new Set(Object.keys(COUNTRIES)));
});

test('has a name for every currency', () => {
  const currencies = Object.values(COUNTRIES).map(country => country.currency);

  expect(new Set(Object.keys(strings.currencies))).toEqual(new Set(currencies));
});
