import { useEffect, useMemo, useState } from 'react';
import { toBusinessDate } from '../../domain/dates';
import { createMoneyFormatter, type MoneyFormatter } from '../../domain/money';
import { hasPermission, type Permission } from '../../domain/permissions';
import type { Member, PortalCompany } from '../../domain/records';
import { useServices } from '../../ports';
import { useRecord } from './recordHooks';
import { useWorkspace } from './useWorkspace';

/** The company fields that every role has. Staff read the rest with `useRecord('company', id)`. */
export function useCompany(): PortalCompany {
  const { companyId, role } = useWorkspace().membership;
  const company = useRecord(role === 'customer' ? 'portalCompany' : 'company', companyId);
  if (!company) {
    throw new Error(`company ${companyId} is not in the replica`);
  }
  return company;
}

export function useCurrentMember(): Member {
  const { memberId } = useWorkspace().membership;
  const member = useRecord('member', memberId);
  if (!member) {
    throw new Error(`member ${memberId} is not in the replica`);
  }
  return member;
}

export function useMemberName(memberId: string | null | undefined): string | undefined {
  const staffView = useRecord('member', memberId);
  const customerView = useRecord('portalMember', memberId);
  return (staffView ?? customerView)?.name;
}

/** Undefined for the signed-in member, whose own actions need no name. */
export function useOtherMemberName(memberId: string | null): string | undefined {
  const { membership } = useWorkspace();
  return useMemberName(memberId === membership.memberId ? null : memberId);
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentMember().role, permission);
}

export function useMoneyFormatter(): MoneyFormatter {
  const { currency, country } = useCompany();
  return useMemo(() => createMoneyFormatter(currency, country), [currency, country]);
}

/** Today's `YYYY-MM-DD` date in the company's time zone. */
export function useToday(): string {
  const { appLifecycle } = useServices();
  const { timezone } = useCompany();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => appLifecycle.onForeground(() => setNow(new Date())), [appLifecycle]);
  return useMemo(() => toBusinessDate(now, timezone), [now, timezone]);
}
