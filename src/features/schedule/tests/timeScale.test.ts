import { buildJobStage } from '../../../../dev/testing/recordBuilders';
import { calculateSpan, createTimeScale } from '../domain/timeScale';

const TODAY = '2027-04-10';

test('covers whole months from the earliest date to today', () => {
  const scale = createTimeScale([buildJobStage({ actualStart: '2027-02-20' })], TODAY);

  expect(scale).toEqual({
    startDate: '2027-02-01',
    endDate: '2027-05-01',
    tickDates: ['2027-02-01', '2027-03-01', '2027-04-01'],
  });
});

test('leaves out a date that is years away', () => {
  expect(createTimeScale([buildJobStage({ plannedEnd: '2099-01-01' })], TODAY).endDate).toBe('2028-12-01');
});

test('clips a span to the scale', () => {
  expect(calculateSpan(createTimeScale([], TODAY), '2027-04-16', '2027-09-01')).toEqual({
    left: 50,
    width: 50,
  });
});
