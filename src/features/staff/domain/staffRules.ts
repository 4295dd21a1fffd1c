import dayjs from 'dayjs';
import type { Invite, Member, Role } from '../../../shared/domain/records';
import { normalizeForSearch } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';

export const STAFF_ROLES = ['sales', 'supervisor', 'admin'] as const;

export type StaffRole = Exclude<Role, 'customer'>;
export type StaffMember = Member & { role: StaffRole };
export type StaffInvite = Invite & { role: StaffRole };

/** Sorted by name, without customers. */
export function listStaffMembers(members: readonly Member[]): StaffMember[] {
  return sortBy(
    members.filter((member): member is StaffMember => member.role !== 'customer'),
    member => normalizeForSearch(member.name),
  );
}

/** Newest first. A customer's invite is managed from their quote. */
export function listUnusedStaffInvites(invites: readonly Invite[]): StaffInvite[] {
  return sortBy(
    invites.filter((invite): invite is StaffInvite => invite.role !== 'customer' && !invite.usedAt),
    invite => invite.createdAt,
    'descending',
  );
}

export function isInviteExpired(invite: Invite, now: Date): boolean {
  return !dayjs(invite.expiresAt).isAfter(now);
}

export function isLastAdmin(member: Member, members: readonly Member[]): boolean {
  const activeAdmins = members.filter(({ role, active }) => role === 'admin' && active);
  return activeAdmins.length === 1 && activeAdmins[0]?.id === member.id;
}

/** A staff member is created with an account, so only its deletion clears `authUid`. */
export function hasDeletedAccount(member: StaffMember): boolean {
  return member.authUid === null;
}
