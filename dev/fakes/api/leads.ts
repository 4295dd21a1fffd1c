import { randomUUID } from 'node:crypto';
import { createLead } from '../../../src/features/leads/application/leadMutations';
import { parsePhone } from '../../../src/shared/domain/phones';
import { defineRoute } from './defineRoute';
import { checkRule } from './errors';

export const leadRoutes = [
  defineRoute('post', '/leads', (context, { body }) => {
    context.checkPermission('manageSales');
    const { id = randomUUID(), name, email = null, siteAddress = null, source = 'other', notes = '' } = body;
    const { country } = context.company;
    const phone = body.phone ? parsePhone(body.phone, country) : null;
    checkRule(phone || !body.phone, 'invalid_phone', `phone is not a valid number for country=${country}`);
    checkRule(phone || email, 'contact_required', 'a lead requires phone or email');
    const fields = { name, phone, email, siteAddress, source, notes };
    createLead.applyLocally(context.records, { id, fields }, context.mutationContext);
    return context.getRecord('lead', id);
  }),
];
