import { buildJob, buildJobStage } from '../../../../dev/testing/recordBuilders';
import { calculateJobTiming } from '../jobTiming';
import { WorkingDays } from '../workingDays';

const WORKING_DAYS = new WorkingDays([], []);
const FRAME = buildJobStage({ order: 0, state: 'in_progress', plannedEnd: '2027-03-12' });
const FIXING = buildJobStage({ order: 2, plannedEnd: '2027-03-26' });

function countDaysLate(dueFinish: string | null, today: string, stages = [FRAME, FIXING]): number {
  return calculateJobTiming(buildJob({ dueFinish }), stages, today, WORKING_DAYS).lateDayCount;
}

test('counts the working days past the due finish', () => {
  expect(countDaysLate('2027-03-19', '2027-03-01')).toBe(5);
});

test.each([
  ['2027-03-12', 0],
  ['2027-03-14', 0],
  ['2027-03-16', 2],
])('on %s, a stage due on Friday 2027-03-12 makes the job %d days late', (today, expected) => {
  expect(countDaysLate('2027-03-26', today)).toBe(expected);
});

test('an overdue stage moves the projected finish, but not the expected finish', () => {
  const job = buildJob({ dueFinish: '2027-03-26' });

  expect(calculateJobTiming(job, [FRAME, FIXING], '2027-03-16', WORKING_DAYS)).toMatchObject({
    expectedFinish: '2027-03-26',
    projectedFinish: '2027-03-30',
  });
});

test('days gained earlier absorb an overdue stage', () => {
  expect(countDaysLate('2027-04-02', '2027-03-16')).toBe(0);
});

test('a job with no due finish is as late as its overdue stage', () => {
  expect(countDaysLate(null, '2027-03-16')).toBe(2);
});

test('a reopened stage that work has moved past does not hold up the job', () => {
  const lockUp = buildJobStage({ order: 1, state: 'complete', actualEnd: '2027-03-19' });
  const fixing = { ...FIXING, state: 'in_progress' } as const;

  expect(countDaysLate('2027-03-26', '2027-03-22', [FRAME, lockUp, fixing])).toBe(0);
});

test('completing the next stage early does not hide an overdue one', () => {
  const lockUp = buildJobStage({ order: 1, state: 'complete', actualEnd: '2027-03-05' });

  expect(countDaysLate('2027-03-26', '2027-03-16', [FRAME, lockUp, FIXING])).toBe(2);
});

test('the days until the next stage was completed are not counted twice', () => {
  const lockUp = buildJobStage({ order: 1, state: 'complete', actualEnd: '2027-03-19' });

  expect(countDaysLate('2027-03-26', '2027-03-22', [FRAME, lockUp, FIXING])).toBe(1);
});

test('rework makes the job late once its due finish has passed', () => {
  const lockUp = buildJobStage({ order: 1, state: 'complete', actualEnd: '2027-03-19' });
  const fixing = { ...FIXING, state: 'complete', actualEnd: '2027-03-26' } as const;

  expect(countDaysLate('2027-03-26', '2027-03-30', [FRAME, lockUp, fixing])).toBe(2);
});

test('a distant stage that was completed early does not hide an overdue one', () => {
  const pool = buildJobStage({ order: 3, state: 'complete', actualEnd: '2027-03-01' });

  expect(countDaysLate('2027-03-26', '2027-03-16', [FRAME, FIXING, pool])).toBe(2);
});
