import { buildLead, buildMember } from '../../../../dev/testing/recordBuilders';
import { isFollowUpDueFor, suggestNextFollowUp } from '../domain/followUps';
import { applyCall, applyStatusChange } from '../domain/leadHistory';

const TODAY = '2027-03-15';
const ORIGIN = { actorId: 'member', occurredAt: '2027-03-15T01:00:00.000Z' };
const CALL = { outcome: 'spoke', note: '', followUpOn: null } as const;

test.each([
  ['2027-03-14', true],
  ['2027-03-15', true],
  ['2027-03-16', false],
  [null, false],
])('a follow-up on %s has isDue=%s', (followUpOn, isDue) => {
  expect(isFollowUpDueFor(buildMember({ role: 'admin' }), buildLead({ followUpOn }), TODAY)).toBe(isDue);
});

test("a colleague's follow-up is not due for a consultant", () => {
  const lead = buildLead({ followUpOn: TODAY, assigneeId: 'colleague' });

  expect(isFollowUpDueFor(buildMember({ role: 'sales' }), lead, TODAY)).toBe(false);
});

test.each([
  [{ followUpOn: TODAY }, '2027-03-18'],
  [{ followUpOn: '2027-04-01' }, '2027-04-01'],
  [{ status: 'won' as const }, null],
])('a call to a lead with %j suggests %s', (fields, expectedDate) => {
  expect(suggestNextFollowUp(buildLead(fields), TODAY)).toBe(expectedDate);
});

test('speaking to a new lead sets contacted', () => {
  expect(applyCall(buildLead(), 'call', CALL, ORIGIN).status).toBe('contacted');
});

test('applying a call twice changes nothing', () => {
  const calledLead = applyCall(buildLead(), 'call', CALL, ORIGIN);

  expect(applyCall(calledLead, 'call', CALL, ORIGIN)).toBe(calledLead);
});

test('losing a lead clears its follow-up', () => {
  expect(applyStatusChange(buildLead({ followUpOn: TODAY }), 'lost', ORIGIN).followUpOn).toBeNull();
});
