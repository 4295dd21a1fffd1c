import { randomUUID } from 'node:crypto';
import { createLead } from '../../../src/features/leads/application/leadMutations';
import { parsePhone } from '../../../src/shared/domain/phones';
import { defineRoute } from './defineRoute';
import { checkRule, createError } from './errors';

export const leadRoutes = [
  defineRoute('post', '/leads', (context, { body }) => {
    context.checkPermission('manageSales');
    const { id = randomUUID(), name, email = null, siteAddress = null, source = 'other', notes = '' } = body;
    const { country } = context.company;
    const phone = body.phone ? parsePhone(body.phone, country) : null;
    checkRule(phone || !body.phone, 'invalid_phone', `phone is not a valid number for country=${country}`);
    checkRule(phone || email, 'contact_required', 'a lead requires phone or email');
    const assigneeId = body.assigneeId ?? context.actor.id;
    const followUpOn = body.followUpOn ?? null;
    const fields = { name, phone, email, siteAddress, source, notes, assigneeId, followUpOn };
    context.applyMutation(createLead, { id, fields });
    return context.getRecord('lead', id);
  }),

  defineRoute('patch', '/leads/{lead_id}', (context, { path, body }) => {
    const { expectedValues, occurredAt, ...changes } = body;
    context.checkPermission('manageSales');
    const lead = context.getRecord('lead', path.lead_id);
    for (const name of Object.keys(changes) as (keyof typeof changes)[]) {
      const expectedValue = expectedValues?.[name];
      if (expectedValue !== undefined && lead[name] !== expectedValue && lead[name] !== changes[name]) {
        throw createError(409, 'conflict', `${name} holds neither its expected nor its new value`);
      }
    }
    context.records.updateRecord('lead', lead.id, { ...changes, updatedAt: context.now });
    return context.getRecord('lead', lead.id);
  }),
];
