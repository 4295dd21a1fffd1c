import VECTORS from '../../../../test-vectors/schedules.json';
import { planJob } from '../planner';
import { WorkingDays } from '../workingDays';

const STAGE_DEFAULTS = {
  delayDays: 0,
  isComplete: false,
  actualStart: null,
  actualEnd: null,
  pinnedStart: null,
  pinnedEnd: null,
  pinnedPreviousEnd: null,
  pinnedDelayDays: 0,
};

test.each(VECTORS)('$name', ({ job, nonWorkingDates, expected }) => {
  const workingDays = new WorkingDays([{ holidays: nonWorkingDates.map(date => ({ date, name: '' })) }], []);
  const stages = job.stages.map(stage => ({ ...STAGE_DEFAULTS, ...stage }));

  const {
    stages: plans,
    expectedFinish,
    originalFinish,
    dueFinish,
  } = planJob(
    { variationDays: 0, originalFinish: null, originalDayCount: null, ...job, stages },
    workingDays,
  );

  expect({
    dates: plans.map(plan => [plan.start, plan.end]),
    expectedFinish,
    originalFinish,
    dueFinish,
  }).toEqual(expected);
});

test('a shutdown includes both of its dates', () => {
  const workingDays = new WorkingDays([], [{ startDate: '2027-04-08', endDate: '2027-04-12' }]);

  expect(workingDays.addDays('2027-04-07', 1)).toBe('2027-04-13');
});
