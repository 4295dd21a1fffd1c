import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import type { Membership } from '../../../shared/session';
import { Avatar, House, ListGroup, ListRow, StatusPill } from '../../../shared/ui';
import { useCompanySelection } from '../hooks/useCompanySelection';

interface CompanyListProps {
  memberships: readonly (Membership & { unsentCount?: number })[];
  currentCompanyId?: string;
}

/** Pressing a company other than `currentCompanyId` opens it. */
export function CompanyList({ memberships, currentCompanyId }: CompanyListProps): ReactNode {
  const { t } = useTranslation(['company', 'common']);
  const { openingCompanyId, selectCompany } = useCompanySelection();

  function renderStatus(companyId: string): ReactNode {
    if (companyId === currentCompanyId) {
      return <StatusPill label={t('picker.current')} tone="success" />;
    }
    return companyId === openingCompanyId && <StatusPill label={t('picker.opening')} tone="info" />;
  }

  return (
    <ListGroup>
      <House phase="complete" aspectRatio={2.3} />
      {memberships.map(({ companyId, companyName, role, unsentCount = 0 }) => (
        <ListRow
          key={companyId}
          title={companyName}
          subtitle={joinDetails(
            t(`common:roles.${role}`),
            unsentCount > 0 && t('picker.unsent', { count: unsentCount }),
          )}
          leading={<Avatar name={companyName} tone="info" />}
          summary={renderStatus(companyId)}
          onPress={companyId === currentCompanyId ? undefined : () => selectCompany(companyId)}
        />
      ))}
    </ListGroup>
  );
}
