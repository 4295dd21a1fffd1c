import type { Schemas } from '../../../shared/api';

export type LeadStatus = Schemas['LeadStatus'];

export const LEAD_STATUSES: LeadStatus[] = ['new', 'contacted', 'quoted', 'won', 'lost'];

/** The changes that staff make by hand. Sending a quote sets `quoted`, and only acceptance sets `won`. */
export const MANUAL_STATUS_TRANSITIONS: Record<LeadStatus, LeadStatus[]> = {
  new: ['contacted', 'lost'],
  contacted: ['new', 'lost'],
  quoted: ['contacted', 'lost'],
  lost: ['new', 'contacted'],
  won: [],
};

export function isClosedStatus(status: LeadStatus): boolean {
  return status === 'won' || status === 'lost';
}
