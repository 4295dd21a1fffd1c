import { mapColumn, toColumnLetters } from '../domain/columnMapping';
import { LEADS_REPORT } from './fixtures';

test('moves a single-column field from its previous column', () => {
  expect(mapColumn(LEADS_REPORT, 2, 'name').map(column => column.field)).toEqual([null, 'phone', 'name']);
});

test('keeps the other columns of a repeatable field', () => {
  expect(mapColumn(LEADS_REPORT, 2, 'phone').map(column => column.field)).toEqual(['name', 'phone', 'phone']);
});

test('names columns as a spreadsheet does', () => {
  expect([0, 25, 26, 53].map(toColumnLetters)).toEqual(['A', 'Z', 'AA', 'BB']);
});
