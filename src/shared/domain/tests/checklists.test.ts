import { buildChecklistItem } from '../../../../dev/testing/recordBuilders';
import ITEM_VECTORS from '../../../../test-vectors/checklist-items.json';
import { appendChecklistItem, setChecklistItem } from '../checklists';

const CONTEXT = { memberId: 'member-2', createdAt: '2027-03-15T01:00:00Z' };
const UNTICKED_ITEM = buildChecklistItem();
const TICKED_ITEM = buildChecklistItem({ done: true, doneBy: 'member-1', doneAt: '2027-03-12T01:00:00Z' });

test('a tick records who and when', () => {
  expect(
    setChecklistItem([UNTICKED_ITEM], { itemId: UNTICKED_ITEM.id, isDone: true }, CONTEXT),
  ).toMatchObject([{ done: true, doneBy: 'member-2', doneAt: '2027-03-15T01:00:00Z' }]);
});

test('a repeated tick keeps the first author and time', () => {
  expect(setChecklistItem([TICKED_ITEM], { itemId: TICKED_ITEM.id, isDone: true }, CONTEXT)).toEqual([
    TICKED_ITEM,
  ]);
});

test('an untick clears the author and time', () => {
  expect(setChecklistItem([TICKED_ITEM], { itemId: TICKED_ITEM.id, isDone: false }, CONTEXT)).toMatchObject([
    { done: false, doneBy: null, doneAt: null },
  ]);
});

test('other items are unchanged', () => {
  expect(setChecklistItem([UNTICKED_ITEM], { itemId: 'another-item', isDone: true }, CONTEXT)).toEqual([
    UNTICKED_ITEM,
  ]);
});

test.each(ITEM_VECTORS)('$name', ({ item, update, expectedDoneBy }) => {
  const storedItem = buildChecklistItem({ ...item, doneBy: item.done ? 'colleague' : null });
  const notApplicableReason = update.notApplicableReason ?? undefined;

  const checklist = setChecklistItem(
    [storedItem],
    { itemId: storedItem.id, isDone: update.done, notApplicableReason },
    { ...CONTEXT, memberId: 'actor' },
  );

  expect(checklist).toMatchObject([{ ...update, doneBy: expectedDoneBy }]);
});

test('appending an id that is already listed keeps the existing item', () => {
  const newItem = { id: TICKED_ITEM.id, text: 'Pool fence', addedBy: 'member-2' };

  expect(appendChecklistItem([TICKED_ITEM], newItem)).toEqual([TICKED_ITEM]);
});
