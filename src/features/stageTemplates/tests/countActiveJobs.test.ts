import { buildJob, buildJobStage } from '../../../../dev/testing/recordBuilders';
import { countActiveJobs } from '../domain/countActiveJobs';

test.each([
  [null, 1],
  ['2027-03-15', 1],
  ['2027-03-14', 0],
])('on 2027-03-15, a job with maintenanceEndsOn=%s counts as %i', (maintenanceEndsOn, expected) => {
  const job = buildJob({ maintenanceEndsOn });

  expect(countActiveJobs([buildJobStage({ jobId: job.id })], [job], '2027-03-15')).toBe(expected);
});

test('ignores a job that owns none of the stages', () => {
  expect(countActiveJobs([buildJobStage()], [buildJob()], '2027-03-15')).toBe(0);
});
