import { buildLineItem } from '../../../../dev/testing/recordBuilders';
import type { LineItem } from '../domain/lineItems';
import { orderSections, renameSection, upsertLine } from '../domain/sections';

const HOUSE = buildLineItem({ id: 'house', section: 'Base' });
const PIERS = buildLineItem({ id: 'piers', section: 'Site' });
const ROCK = buildLineItem({ id: 'rock', section: 'Site' });
const OVEN = buildLineItem({ id: 'oven', section: 'Kitchen' });
const LINES = [HOUSE, PIERS, ROCK, OVEN];

function formatOrder(lines: LineItem[]) {
  return lines.map(({ section, id }) => `${section}/${id}`).join(' ');
}

test('a new line goes to the end of its section, whatever the case of its name', () => {
  const lines = upsertLine(LINES, buildLineItem({ id: 'fill', section: 'SITE' }));

  expect(formatOrder(lines)).toBe('Base/house Site/piers Site/rock Site/fill Kitchen/oven');
});

test('a new section goes last', () => {
  const lines = upsertLine(LINES, { ...PIERS, section: 'Slab' });

  expect(formatOrder(lines)).toBe('Base/house Site/rock Kitchen/oven Slab/piers');
});

test("editing a section's only line keeps the section's position", () => {
  const lines = upsertLine(LINES, { ...HOUSE, qty: '2.000' }, 0);

  expect(formatOrder(lines)).toBe('Base/house Site/piers Site/rock Kitchen/oven');
});

test('an index is relative to the section', () => {
  expect(formatOrder(upsertLine(LINES, ROCK, 0))).toBe('Base/house Site/rock Site/piers Kitchen/oven');
});

test('renaming to an existing name merges the sections', () => {
  expect(formatOrder(renameSection(LINES, 'Kitchen', 'base'))).toBe(
    'Base/house Base/oven Site/piers Site/rock',
  );
});

test('renaming can change only the case', () => {
  expect(formatOrder(renameSection([HOUSE], 'Base', 'BASE'))).toBe('BASE/house');
});

test('reordering sections keeps the order of their lines', () => {
  expect(formatOrder(orderSections(LINES, ['Kitchen', 'Site', 'Base']))).toBe(
    'Kitchen/oven Site/piers Site/rock Base/house',
  );
});
