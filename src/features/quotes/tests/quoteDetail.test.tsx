import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressMenuAction, selectOption } from '../../../../dev/testing/interactions';
import { buildJob, buildLead, buildQuote } from '../../../../dev/testing/recordBuilders';
import { formatWrappableEmail } from '../../../shared/domain/formatWrappableEmail';
import type { Quote } from '../../../shared/domain/records';
import { CUSTOMER, DRAFT, LEAD, openCurrentQuote, openQuotesTab, SENT_QUOTE, setDiscount } from './fixtures';

const ACCEPTED_QUOTE: Quote = { ...SENT_QUOTE, status: 'accepted' };
const DECLINED_QUOTE: Quote = {
  ...SENT_QUOTE,
  status: 'declined',
  declineReason: 'Over budget',
  items: null,
};
const PDF_ROUTE = `GET /quotes/${DRAFT.id}/pdf`;

describe('lists', () => {
  test('filters by status', async () => {
    const otherLead = buildLead({ name: 'Dana Haddad' });
    await openQuotesTab({
      lead: [LEAD, otherLead],
      quote: [SENT_QUOTE, buildQuote({ leadId: otherLead.id })],
    });

    await selectOption('Draft 1');

    expect(screen.getByText('Dana Haddad')).toBeOnTheScreen();
    expect(screen.queryByText('Amara Okafor')).not.toBeOnTheScreen();
  });

  test('offers to add a lead when none can be quoted', async () => {
    await openQuotesTab({ lead: [{ ...LEAD, status: 'won' }] });

    await pressButton('New quote');

    expect(await screen.findByRole('button', { name: 'Add a lead' })).toBeOnTheScreen();
  });

  test('opens the lead form for a buyer who is not among the leads', async () => {
    await openQuotesTab({ lead: [LEAD] });
    await pressButton('New quote');

    await pressButton('Add a lead');

    expect(await screen.findByRole('heading', { name: 'New lead' })).toBeOnTheScreen();
  });

  test("lists a superseded version on the lead's screen", async () => {
    const nextVersion = { ...SENT_QUOTE, id: 'version-2', version: 2 };
    await openCurrentQuote({ quote: [{ ...SENT_QUOTE, status: 'superseded' }, nextVersion] });

    await pressMenuAction('Open the lead');

    expect(await screen.findByRole('button', { name: /Version 1/ })).toHaveTextContent(/Superseded/);
  });
});

describe('read-only view', () => {
  test('shows a supervisor a draft with no way to edit it', async () => {
    await openCurrentQuote({ quote: [DRAFT] }, 'supervisor');

    await screen.findByText('Base house');
    expect(screen.queryByRole('button', { name: /Base house|Add item|Send|draft/ })).not.toBeOnTheScreen();
  });

  test('uses the tax rate at the time of sending', async () => {
    await openCurrentQuote({ quote: [SENT_QUOTE] }, 'sales', { taxRate: '15.00' });

    expect(await screen.findByText('Includes GST $90.91')).toBeOnTheScreen();
  });

  test('shows the reason for a decline', async () => {
    await openCurrentQuote({ quote: [DECLINED_QUOTE] });

    expect(await screen.findByText('Over budget')).toBeOnTheScreen();
  });

  test("loads an old quote's items on retry", async () => {
    const { network } = await openCurrentQuote({ quote: [DECLINED_QUOTE] });
    await screen.findByText("That didn't load");
    network.stubResponse(`GET /quotes/${DRAFT.id}`, { body: { ...DECLINED_QUOTE, items: DRAFT.items } });

    await pressButton('Try again');

    expect(await screen.findByText('Base house')).toBeOnTheScreen();
  });

  test.each([
    { job: [], label: 'Start the job' },
    { job: [buildJob({ leadId: LEAD.id })], label: 'Open the job' },
  ])('an accepted quote offers "$label"', async ({ job, label }) => {
    await openCurrentQuote({ quote: [ACCEPTED_QUOTE], job });

    expect(await screen.findByRole('button', { name: label })).toBeOnTheScreen();
  });
});

describe('recipient', () => {
  test('shows a changed recipient before it syncs', async () => {
    await openCurrentQuote({ quote: [SENT_QUOTE] });

    await pressMenuAction('Change recipient');
    await fillField('New e-mail', 'partner@example.com');
    await pressButton('Send to this address');

    expect(await screen.findByText(formatWrappableEmail('partner@example.com'))).toBeOnTheScreen();
  });

  test('resends the invite of a customer who has not joined', async () => {
    const { network } = await openCurrentQuote({
      quote: [SENT_QUOTE],
      member: [{ ...CUSTOMER, authUid: null }],
    });
    network.stubResponse(`POST /members/${CUSTOMER.id}/invite`, { body: {} });

    await pressButton('Resend invite');

    expect(await screen.findByText('New invite sent to amara@example.com')).toBeOnTheScreen();
  });

  test('offers no invite for a customer who has joined', async () => {
    await openCurrentQuote({ quote: [SENT_QUOTE] });

    await screen.findByText('Has joined the app');
    expect(screen.queryByRole('button', { name: 'Resend invite' })).not.toBeOnTheScreen();
  });
});

describe('PDF', () => {
  async function cachePdf(quote: Quote) {
    const app = await openCurrentQuote({ quote: [quote] });
    app.network.stubResponse(PDF_ROUTE, { body: '%PDF' });
    await (quote.status === 'draft' ? pressMenuAction('View PDF') : pressButton(/View PDF/));
    await screen.findByRole('document');
    await pressButton('Back');
    return app;
  }

  test('says that a first download needs a connection', async () => {
    await openCurrentQuote({ quote: [SENT_QUOTE] });

    await pressButton(/View PDF/);

    expect(await screen.findByText('This PDF needs a connection')).toBeOnTheScreen();
  });

  test('opens a downloaded PDF without signal', async () => {
    const { network } = await cachePdf(SENT_QUOTE);
    network.setConnected(false);

    await pressButton(/View PDF/);

    expect(await screen.findByRole('document')).toBeOnTheScreen();
  });

  test('shares the PDF under its reference', async () => {
    const { phone } = await cachePdf(SENT_QUOTE);
    await pressButton(/View PDF/);

    await pressButton('Share PDF');

    expect(phone.sharedFiles).toMatchObject([{ fileName: 'Q-1001-v1.pdf', mimeType: 'application/pdf' }]);
  });

  test('withholds the downloaded PDF while an edit is queued', async () => {
    await cachePdf(DRAFT);
    await setDiscount('200');

    await pressMenuAction('Save and view PDF');

    expect(await screen.findByText("The PDF isn't ready yet")).toBeOnTheScreen();
  });

  test('downloads again after a colleague edits the draft', async () => {
    const { network, receiveChanges } = await cachePdf(DRAFT);
    receiveChanges({ quote: [{ ...DRAFT, discount: '50.00' }] });
    await screen.findByText('$950.00');

    await pressMenuAction('View PDF');

    await screen.findByRole('document');
    expect(network.listRequests(PDF_ROUTE)).toHaveLength(2);
  });
});
