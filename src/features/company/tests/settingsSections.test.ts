import { listChangedSections } from '../domain/settingsSections';

test('lists every section that a patch changes', () => {
  expect(listChangedSections({ address: null, maintenancePeriodDays: 180 })).toEqual(['details', 'jobs']);
});
