import type { Schemas } from '../../src/shared/api';
import { COMPANY_ID, CURRENT_MEMBER_ID } from './recordBuilders';

type CompanyExport = Schemas['ExportRecord'];

export function buildExport(
  status: CompanyExport['status'],
  overrides?: Partial<CompanyExport>,
): CompanyExport {
  return {
    id: `${status}-export`,
    companyId: COMPANY_ID,
    requestedBy: CURRENT_MEMBER_ID,
    status,
    progressPercent: status === 'pending' ? 40 : 100,
    sizeBytes: status === 'ready' ? 1_440_000_000 : null,
    createdAt: '2027-03-01T11:00:00.000000Z',
    expiresAt: status === 'pending' ? null : '2027-03-08T11:00:00.000000Z',
    ...overrides,
  };
}
