import type { Role } from './records';

/** The server enforces these. The app uses them only to hide actions that would be refused. */
const ROLES_BY_PERMISSION = {
  /** Company settings, staff, the stage template and the colour catalogue. */
  manageCompany: ['admin'],
  /** Claim schedules, claims, payments and payment details. */
  manageClaims: ['admin'],
  /** Leads, quotes and conversion. */
  manageSales: ['admin', 'sales'],
  /** Job details, stages and handover. */
  manageSite: ['admin', 'supervisor'],
  /** Notes, unlocking selections and handling maintenance requests. */
  actAsStaff: ['admin', 'sales', 'supervisor'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const roles: Role[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}
