import { buildJob, buildJobStage, buildLead } from '../../../../dev/testing/recordBuilders';
import { getHousePhase } from '../domain/housePhase';
import { createJobSearch, getJobGroup, sortJobs } from '../domain/jobList';

describe('getHousePhase', () => {
  test.each([
    [1, 'slab'],
    [2, 'frame'],
    [3, 'lockUp'],
    [7, 'complete'],
  ])('with %d of 7 stages complete, the phase is %s', (completeCount, expected) => {
    const stages = Array.from({ length: 7 }, (_, order) =>
      buildJobStage({ order, state: order < completeCount ? 'complete' : 'not_started' }),
    );

    expect(getHousePhase(buildJob(), stages)).toBe(expected);
  });

  test('a handed-over job is complete without its stages', () => {
    expect(getHousePhase(buildJob({ handoverDate: '2027-03-15' }), [])).toBe('complete');
  });
});

describe('job list', () => {
  test('a job is closed after maintenance ends, before the server stores that status', () => {
    const job = buildJob({ status: 'maintenance', maintenanceEndsOn: '2028-03-14' });

    expect(getJobGroup(job, '2028-03-15')).toBe('closed');
  });

  test('sorts late jobs first, then the newest', () => {
    const lateJob = buildJob({ number: 1 });
    const jobs = [buildJob({ number: 2 }), lateJob, buildJob({ number: 3 })];

    expect(sortJobs(jobs, new Set([lateJob.id])).map(job => job.number)).toEqual([1, 3, 2]);
  });

  test.each(['wattlebird', 'nguyen', 'J-0214', '214'])('finds a job by "%s"', query => {
    const lead = buildLead({ name: 'Tuấn Nguyễn' });
    const job = buildJob({ number: 214, leadId: lead.id, address: '14 Wattlebird Rise' });

    expect(createJobSearch([job, buildJob()], [lead])(query)).toEqual([job]);
  });
});
