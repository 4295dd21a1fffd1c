import {
  buildColourCategory,
  buildColourOption,
  buildEvent,
  buildSelection,
} from '../../../../dev/testing/recordBuilders';
import type { Selection } from '../../../shared/domain/records';
import { getInitialStep, getNextStep } from '../domain/pickerSteps';
import { buildSelectionDetails, getHouseColors } from '../domain/selectionDetails';
import { calculateUpgradeTotal, isChoiceMissing, listOfferedOptions } from '../domain/selectionRules';
import { summarizeSelections } from '../domain/summarizeSelections';

const CATEGORIES = [
  buildColourCategory({ id: 'roof', order: 0, housePart: 'roof' }),
  buildColourCategory({ id: 'carpet', order: 1 }),
  buildColourCategory({ id: 'bricks', order: 2, housePart: 'walls' }),
];
const OPTIONS = [
  buildColourOption({ id: 'harbour', categoryId: 'roof', hex: '#33485C', upgradePrice: '850.10' }),
  buildColourOption({ id: 'wool', categoryId: 'carpet', active: false }),
  buildColourOption({ id: 'recycled', categoryId: 'bricks', hex: null, upgradePrice: '0.20' }),
  buildColourOption({ id: 'mocha', categoryId: 'bricks', active: false }),
];
const LOCKED_ROOF: Partial<Selection> = {
  optionId: 'harbour',
  status: 'locked',
  lockedOption: { name: 'Harbour', hex: '#112233', imagePath: null, upgradePrice: '700.00' },
};

function buildDetails(overridesByCategoryId: Record<string, Partial<Selection>>) {
  const selections = Object.entries(overridesByCategoryId).map(([categoryId, overrides]) =>
    buildSelection({ id: categoryId, categoryId, ...overrides }),
  );
  return buildSelectionDetails(selections, CATEGORIES, OPTIONS);
}

describe('calculateUpgradeTotal', () => {
  test('sums the chosen options exactly', () => {
    const selections = buildDetails({
      roof: { optionId: 'harbour' },
      carpet: {},
      bricks: { optionId: 'recycled' },
    });

    expect(calculateUpgradeTotal(selections, OPTIONS)).toBe('850.30');
  });

  test('uses the snapshot price of a locked selection', () => {
    expect(calculateUpgradeTotal(buildDetails({ roof: LOCKED_ROOF }), OPTIONS)).toBe('700.00');
  });
});

describe('isChoiceMissing', () => {
  test.each<[string, Partial<Selection>, boolean]>([
    ['an unchosen category', { categoryId: 'roof' }, true],
    ['a category with no active option', { categoryId: 'carpet' }, false],
    ['an inactive chosen option', { categoryId: 'bricks', optionId: 'mocha' }, false],
    ['a selection that was locked empty', { categoryId: 'roof', status: 'locked' }, false],
  ])('evaluates %s', (_description, overrides, expected) => {
    expect(isChoiceMissing(buildSelection(overrides), OPTIONS)).toBe(expected);
  });
});

describe('listOfferedOptions', () => {
  test('omits an inactive option', () => {
    const options = listOfferedOptions(buildSelection({ categoryId: 'bricks' }), OPTIONS);

    expect(options.map(option => option.id)).toEqual(['recycled']);
  });

  test('keeps an inactive option that is already chosen', () => {
    const options = listOfferedOptions(buildSelection({ categoryId: 'bricks', optionId: 'mocha' }), OPTIONS);

    expect(options.map(option => option.id)).toEqual(['recycled', 'mocha']);
  });
});

describe('getHouseColors', () => {
  test("maps a choice to its category's house part", () => {
    expect(getHouseColors(buildDetails({ roof: { optionId: 'harbour' } }))).toStrictEqual({
      roof: '#33485C',
    });
  });

  test('uses the snapshot colour of a locked selection', () => {
    expect(getHouseColors(buildDetails({ roof: LOCKED_ROOF }))).toStrictEqual({ roof: '#112233' });
  });

  test('omits a choice that has no hex', () => {
    expect(getHouseColors(buildDetails({ bricks: { optionId: 'recycled' } }))).toStrictEqual({});
  });
});

describe('summarizeSelections', () => {
  const DEADLINE = {
    contractDate: '2027-01-27',
    selectionDeadlineDays: 30,
    today: '2027-02-27',
    timezone: 'Australia/Melbourne',
    events: [],
  };
  const UNLOCKED_ROOF = { optionId: 'harbour', unlockReason: 'Harbour is out of stock' };

  test('does not count a category that has nothing to choose', () => {
    const selections = buildDetails({ roof: { optionId: 'harbour' }, carpet: {}, bricks: {} });

    expect(summarizeSelections(selections, DEADLINE)).toMatchObject({ chosenCount: 1, totalCount: 2 });
  });

  test.each([
    ['2027-02-26', false],
    ['2027-02-27', true],
  ])('on %s, selections due on 2027-02-26 have isOverdue=%s', (today, expected) => {
    expect(summarizeSelections(buildDetails({ roof: {} }), { ...DEADLINE, today }).isOverdue).toBe(expected);
  });

  test.each([
    ['2027-02-26T12:59:00.000000Z', true],
    ['2027-02-26T13:00:00.000000Z', false],
  ])('after an unlock at %s, selections due on 2027-02-26 have isOverdue=%s', (createdAt, expected) => {
    const events = [buildEvent({ kind: 'colours_unlocked', subjectId: 'roof', createdAt })];

    const summary = summarizeSelections(buildDetails({ roof: UNLOCKED_ROOF }), { ...DEADLINE, events });

    expect(summary.isOverdue).toBe(expected);
  });

  test('dates a queued unlock today', () => {
    expect(summarizeSelections(buildDetails({ roof: UNLOCKED_ROOF }), DEADLINE).hasLateUnlock).toBe(true);
  });

  test('dates a queued unlock today after another category was unlocked on time', () => {
    const createdAt = '2027-02-01T00:00:00.000000Z';
    const events = [buildEvent({ kind: 'colours_unlocked', subjectId: 'bricks', createdAt })];

    const summary = summarizeSelections(buildDetails({ roof: UNLOCKED_ROOF }), { ...DEADLINE, events });

    expect(summary.hasLateUnlock).toBe(true);
  });

  test('never reports locked selections as overdue', () => {
    expect(summarizeSelections(buildDetails({ roof: LOCKED_ROOF }), DEADLINE).isOverdue).toBe(false);
  });
});

describe('picker steps', () => {
  test('start at the first missing choice', () => {
    expect(getInitialStep(buildDetails({ roof: { optionId: 'harbour' }, carpet: {}, bricks: {} }))).toBe(
      'bricks',
    );
  });

  test('start at the review when everything is chosen', () => {
    expect(getInitialStep(buildDetails({ roof: { optionId: 'harbour' } }))).toBe('review');
  });

  test('skip a category that has nothing to choose', () => {
    expect(getNextStep(buildDetails({ bricks: {}, carpet: {}, roof: {} }), 'roof')).toBe('bricks');
  });

  test('skip a locked category', () => {
    expect(
      getNextStep(buildDetails({ roof: {}, bricks: { optionId: 'mocha', status: 'locked' } }), 'roof'),
    ).toBe('review');
  });
});
