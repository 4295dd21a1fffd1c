import { randomUUID } from 'node:crypto';
import { startSession } from './accounts';
import { defineRoute } from './defineRoute';
import { getOrCreateMember } from './members';

export const companyRoutes = [
  // The starter stages and colours are the real server's content, so their two flags are ignored.
  defineRoute('post', '/companies', (context, { body }) => {
    const { account, records } = context;
    const {
      id = randomUUID(),
      name,
      currency,
      timezone,
      country = 'AU',
      region = null,
      taxNumber = null,
    } = body;
    records.insertRecord('company', {
      id,
      name,
      currency,
      timezone,
      country,
      region,
      taxNumber,
      taxRate: country === 'AU' ? '10.00' : '0.00',
      phone: null,
      email: null,
      address: null,
      selectionDeadlineDays: 30,
      maintenancePeriodDays: 365,
      handoverChecklist: ['Keys and remotes handed over'],
      licenceNumber: null,
      logoPath: null,
      quoteInclusions: '',
      quoteExclusions: '',
      quoteTerms: '',
      quoteValidityDays: null,
      allowanceMarginPercent: '20.00',
      createdAt: context.now,
    });
    const admin = getOrCreateMember(context, { ...account, companyId: id, role: 'admin' });
    records.updateRecord('member', admin.id, { authUid: account.id });
    return startSession(context, account);
  }),

  defineRoute('patch', '/company', (context, { body: { expectedValues, ...changes } }) => {
    context.checkPermission('manageCompany');
    context.records.updateRecord('company', context.company.id, changes);
    return context.company;
  }),
];
