import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../../../../dev/testing/interactions';
import { buildLead, buildMember, buildQuote } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Quote, RecordSet, Role } from '../../../shared/domain/records';

export const LEAD = buildLead({ name: 'Amara Okafor', email: 'amara@example.com' });
export const CUSTOMER = buildMember({ role: 'customer', email: 'amara@example.com' });
export const DRAFT = buildQuote({ leadId: LEAD.id });

/** `DRAFT` after it is sent. */
export const SENT_QUOTE: Quote = {
  ...DRAFT,
  status: 'sent',
  sentAt: '2026-11-03T00:00:00.000000Z',
  customerMemberId: CUSTOMER.id,
  snapshot: {
    companyName: 'Banksia Homes',
    taxNumber: null,
    licenceNumber: null,
    taxRate: '10.00',
    currency: 'AUD',
    customerName: LEAD.name,
    customerEmail: CUSTOMER.email,
    siteAddress: LEAD.siteAddress,
  },
};

export async function openQuotesTab(records: RecordSet, role: Role = 'sales', company = {}) {
  const app = await renderApp({ role, company, records: { lead: [LEAD], member: [CUSTOMER], ...records } });
  await openTab('Quotes');
  return app;
}

export async function openCurrentQuote(records: RecordSet, role: Role = 'sales', company = {}) {
  const app = await openQuotesTab(records, role, company);
  await pressButton(/Amara Okafor/);
  return app;
}

export async function addItem(description: string, qty: string, unitPrice: string) {
  await pressButton('Add item');
  await fillField('Description', description);
  await fillField('Quantity', qty);
  await fillField('Unit price', unitPrice);
  await pressButton('Save item');
  await screen.findByRole('button', { name: new RegExp(description) });
}

export async function setDiscount(discount: string) {
  await pressButton('Add discount');
  await fillField('Discount', discount);
  await pressButton('Apply discount');
  await screen.findByRole('button', { name: 'Edit discount' });
}
