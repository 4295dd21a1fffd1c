import { buildChecklistItem } from '../../../../dev/testing/recordBuilders';
import { setChecklistItem } from '../checklists';

const CONTEXT = { memberId: 'member-2', createdAt: '2027-03-15T01:00:00Z' };
const UNTICKED_ITEM = buildChecklistItem();
const TICKED_ITEM = buildChecklistItem({ done: true, doneBy: 'member-1', doneAt: '2027-03-12T01:00:00Z' });

test('a tick records who and when', () => {
  expect(setChecklistItem([UNTICKED_ITEM], UNTICKED_ITEM.id, true, CONTEXT)).toMatchObject([
    { done: true, doneBy: 'member-2', doneAt: '2027-03-15T01:00:00Z' },
  ]);
});

test('a repeated tick keeps the first author and time', () => {
  expect(setChecklistItem([TICKED_ITEM], TICKED_ITEM.id, true, CONTEXT)).toEqual([TICKED_ITEM]);
});

test('an untick clears the author and time', () => {
  expect(setChecklistItem([TICKED_ITEM], TICKED_ITEM.id, false, CONTEXT)).toMatchObject([
    { done: false, doneBy: null, doneAt: null },
  ]);
});

test('other items are unchanged', () => {
  expect(setChecklistItem([UNTICKED_ITEM], 'another-item', true, CONTEXT)).toEqual([UNTICKED_ITEM]);
});
