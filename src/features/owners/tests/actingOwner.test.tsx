import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../../dev/testing/interactions';
import {
  buildColourCategory,
  buildColourOption,
  buildComment,
  buildEvent,
  buildJob,
  buildMaintenanceRequest,
  buildMember,
  buildQuote,
  buildSelection,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { RecordSet } from '../../../shared/domain/records';

const SAM = buildMember({ role: 'customer', name: 'Sam Lee' });
const JOB = buildJob({ customerMemberId: CURRENT_MEMBER_ID, jointOwnerId: SAM.id, supervisorId: null });
const ANSWERED_AT = '2026-11-04T00:00:00.000000Z';

function openAsFirstOwner(records: RecordSet = {}) {
  return renderApp({ role: 'customer', records: { portalMember: [SAM], portalJob: [JOB], ...records } });
}

test('says who shares the home', async () => {
  await openAsFirstOwner();

  expect(await screen.findByText('Shared with Sam Lee')).toBeOnTheScreen();
});

test('says that the other owner accepted the quote', async () => {
  const quote = buildQuote({ status: 'accepted', respondedAt: ANSWERED_AT, respondedBy: SAM.id });
  await openAsFirstOwner({ portalQuote: [{ ...quote, items: [] }] });

  await openTab('Quotes');

  expect(await screen.findByText('Accepted by Sam Lee on 4 Nov 2026')).toBeOnTheScreen();
});

test('names the other owner in an update', async () => {
  const event = buildEvent({ kind: 'variation_approved', actorId: SAM.id, jobId: JOB.id, subjectName: '2' });
  await openAsFirstOwner({ event: [event] });

  await pressButton(/^Updates/);

  expect(await screen.findByText('Sam Lee approved variation 2')).toBeOnTheScreen();
});

test('says who chose a colour and who submitted', async () => {
  const category = buildColourCategory();
  const option = buildColourOption({ categoryId: category.id });
  const selection = buildSelection({
    jobId: JOB.id,
    categoryId: category.id,
    optionId: option.id,
    status: 'locked',
    lockedOption: option,
    lockedAt: ANSWERED_AT,
    chosenBy: CURRENT_MEMBER_ID,
    submittedBy: SAM.id,
  });
  await openAsFirstOwner({ colourCategory: [category], colourOption: [option], selection: [selection] });

  await openTab('Colours');

  expect(await screen.findByText(/Chosen by you/)).toBeOnTheScreen();
  expect(screen.getByText(/Submitted by Sam Lee on 4 Nov 2026/)).toBeOnTheScreen();
});

test("does not show a removed owner's comment as the builder's", async () => {
  const request = buildMaintenanceRequest({ jobId: JOB.id, raisedBy: SAM.id });
  await openAsFirstOwner({
    portalJob: [
      { ...JOB, status: 'maintenance', handoverDate: '2026-11-04', maintenanceEndsOn: '2099-01-01' },
    ],
    maintenanceRequest: [request],
    comment: [buildComment({ requestId: request.id, authorId: 'removed-owner' })],
  });
  await openTab('Requests');

  await pressButton(/Tap drips/);

  expect(await screen.findByText(/^A previous owner/)).toBeOnTheScreen();
});
