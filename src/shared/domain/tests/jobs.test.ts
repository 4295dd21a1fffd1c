import { buildJobStage } from '../../../../dev/testing/recordBuilders';
import JOB_STATUS_VECTORS from '../../../../test-vectors/job-status.json';
import { calculateJobProgress, deriveJobStatus, type StageState, startStage } from '../jobs';

function buildStages(...states: StageState[]) {
  return states.map((state, order) => buildJobStage({ name: `Stage ${order + 1}`, order, state }));
}

describe('deriveJobStatus', () => {
  test.each(JOB_STATUS_VECTORS)('$name', ({ stageStates, maintenanceEndsOn, today, expected }) => {
    expect(deriveJobStatus(stageStates as StageState[], maintenanceEndsOn, today)).toBe(expected);
  });
});

describe('startStage', () => {
  test('starts a stage on the work date', () => {
    expect(startStage(buildJobStage(), '2027-03-12')).toMatchObject({
      state: 'in_progress',
      actualStart: '2027-03-12',
    });
  });

  test('gives no start to a stage that was complete when its job was added', () => {
    expect(startStage(buildJobStage({ state: 'complete' }), '2027-03-12').actualStart).toBeNull();
  });

  test('keeps a complete stage complete', () => {
    const stage = buildJobStage({ state: 'complete', actualEnd: '2027-03-11' });

    expect(startStage(stage, '2027-03-12').state).toBe('complete');
  });

  test.each([
    ['2027-03-10', '2027-03-10'],
    ['2027-03-15', '2027-03-12'],
  ])('keeps the earliest start when work is dated %s', (workDate, expected) => {
    const stage = buildJobStage({ state: 'in_progress', actualStart: '2027-03-12' });

    expect(startStage(stage, workDate).actualStart).toBe(expected);
  });
});

describe('calculateJobProgress', () => {
  test('orders the stages', () => {
    const { orderedStages } = calculateJobProgress(buildStages('complete', 'not_started').reverse());

    expect(orderedStages.map(stage => stage.name)).toEqual(['Stage 1', 'Stage 2']);
  });

  test('rounds the percentage down', () => {
    expect(calculateJobProgress(buildStages('complete', 'complete', 'in_progress')).percentComplete).toBe(66);
  });

  test('reports 0% for no stages', () => {
    expect(calculateJobProgress([]).percentComplete).toBe(0);
  });

  test('takes the first incomplete stage as current, even if a later one has started', () => {
    expect(calculateJobProgress(buildStages('not_started', 'in_progress')).currentStage?.name).toBe(
      'Stage 1',
    );
  });

  test('expects the finish on the latest end of any stage', () => {
    const stages = [
      buildJobStage({ order: 0, plannedEnd: '2027-07-02' }),
      buildJobStage({ order: 1, plannedEnd: '2027-06-18' }),
    ];

    expect(calculateJobProgress(stages).expectedFinish).toBe('2027-07-02');
  });

  test('has no expected finish while the last stage is unplanned', () => {
    const stages = [buildJobStage({ order: 0, plannedEnd: '2027-03-12' }), buildJobStage({ order: 1 })];

    expect(calculateJobProgress(stages).expectedFinish).toBeNull();
  });
});
