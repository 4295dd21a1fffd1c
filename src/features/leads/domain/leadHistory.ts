import { z } from 'zod';
import type { Schemas } from '../../../shared/api';
import type { Lead } from '../../../shared/domain/records';
import { createTextSchema } from '../../../shared/forms/fieldSchemas';
import { isClosedStatus, type LeadStatus } from './leadStatus';

export type HistoryEntry = Schemas['LeadHistoryEntry'];
type EntryOrigin = Pick<HistoryEntry, 'actorId' | 'occurredAt'>;

export const CALL_OUTCOMES = ['spoke', 'left_message', 'no_answer'] as const;
const CALL_NOTE_LIMIT = 2000;

export type CallFields = { outcome: Schemas['CallOutcome']; note: string; followUpOn: string | null };

export function createCallSchema(): z.ZodType<CallFields, CallFields> {
  return z.object({
    outcome: z.enum(CALL_OUTCOMES),
    note: createTextSchema(CALL_NOTE_LIMIT),
    followUpOn: z.string().nullable(),
  });
}

export function applyStatusChange(
  lead: Lead,
  status: LeadStatus,
  origin: EntryOrigin,
  lostReason?: string,
): Lead {
  if (lead.status === status) {
    return lead;
  }
  // The server assigns the entry's real id.
  const entry = {
    ...origin,
    id: `${status}-${origin.occurredAt}`,
    status,
    callOutcome: null,
    note: lostReason ?? '',
  };
  return {
    ...lead,
    status,
    lostReason: lostReason ?? null,
    followUpOn: isClosedStatus(status) ? null : lead.followUpOn,
    history: [...lead.history, entry],
    updatedAt: origin.occurredAt,
  };
}

export function applyCall(
  lead: Lead,
  id: string,
  { outcome, note, followUpOn }: CallFields,
  origin: EntryOrigin,
): Lead {
  if (lead.history.some(entry => entry.id === id)) {
    return lead;
  }
  const history = [...lead.history, { ...origin, id, status: null, callOutcome: outcome, note }];
  const calledLead = { ...lead, history, followUpOn, updatedAt: origin.occurredAt };
  return outcome === 'spoke' && lead.status === 'new'
    ? applyStatusChange(calledLead, 'contacted', origin)
    : calledLead;
}
