import { buildJobStage } from '../../../../dev/testing/recordBuilders';
import { WorkingDays } from '../../../shared/domain/workingDays';
import {
  calculateDateRange,
  calculateSpan,
  createTimeScale,
  listNonWorkingPeriods,
  listPeriods,
} from '../domain/timeScale';

const TODAY = '2027-04-10';
const APRIL = { firstDate: '2027-04-01', lastDate: '2027-04-30' };

test('the range covers whole months from the earliest date to the focused one', () => {
  const range = calculateDateRange([buildJobStage({ actualStart: '2027-02-20' })], TODAY);

  expect(range).toEqual({ firstDate: '2027-02-01', lastDate: '2027-04-30' });
});

test('the range leaves out a date that is years away', () => {
  expect(calculateDateRange([buildJobStage({ plannedEnd: '2099-01-01' })], TODAY).lastDate).toBe(
    '2028-10-31',
  );
});

test.each([
  ['weeks', 420],
  ['months', 300],
  ['fit', 300],
] as const)('zoomed to %s, April is %d points wide in a viewport of 300', (zoomLevel, expected) => {
  expect(createTimeScale(APRIL, zoomLevel, 300).width).toBe(expected);
});

test('a span is clipped to the scale', () => {
  const scale = createTimeScale(APRIL, 'fit', 300);

  expect(calculateSpan(scale, { firstDate: '2027-04-16', lastDate: '2027-09-01' })).toEqual({
    left: 150,
    width: 150,
  });
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(listPeriods({ firstDate: '2027-08-01', lastDate: '2027-08-02' }, 'week')).toEqual([
    { firstDate: '2027-07-26', lastDate: '2027-08-01' },
    { firstDate: '2027-08-02', lastDate: '2027-08-08' },
  ]);
});

test('a shutdown and the weekend beside it are one non-working period', () => {
  const workingDays = new WorkingDays([], [{ startDate: '2027-04-05', endDate: '2027-04-06' }]);

  expect(listNonWorkingPeriods({ firstDate: '2027-04-01', lastDate: '2027-04-08' }, workingDays)).toEqual([
    { firstDate: '2027-04-03', lastDate: '2027-04-06' },
  ]);
});
