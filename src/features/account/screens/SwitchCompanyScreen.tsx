import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentMember, useWorkspace } from '../../../shared/sync';
import {
  Avatar,
  Button,
  DetailHeader,
  House,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  StatusPill,
} from '../../../shared/ui';
import { useCompanyPicker } from '../../company';
import { useMemberships } from '../hooks/useMemberships';

export function SwitchCompanyScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common', 'company']);
  const navigation = useAppNavigation();
  const currentCompanyId = useWorkspace().membership.companyId;
  const memberships = useMemberships();
  const { email } = useCurrentMember();
  const { openingCompanyId, selectCompany } = useCompanyPicker();

  function renderStatus(companyId: string): ReactNode {
    if (companyId === currentCompanyId) {
      return <StatusPill label={t('companies.current')} tone="success" />;
    }
    return companyId === openingCompanyId ? (
      <StatusPill label={t('company:picker.opening')} tone="info" />
    ) : undefined;
  }

  return (
    <Screen
      header={<DetailHeader title={t('companies.title')} />}
      footer={
        <Button
          label={t('companies.join')}
          icon={KeyRound}
          variant="secondary"
          onPress={() => navigation.navigate('RedeemInvite', { email })}
        />
      }
    >
      <ListGroup>
        <House phase="complete" aspectRatio={2.3} />
        {memberships.map(({ companyId, companyName, role, unsentCount }) => (
          <ListRow
            key={companyId}
            title={companyName}
            subtitle={joinDetails(
              t(`common:roles.${role}`),
              unsentCount > 0 ? t('companies.unsent', { count: unsentCount }) : null,
            )}
            leading={<Avatar name={companyName} tone="info" />}
            summary={renderStatus(companyId)}
            onPress={companyId === currentCompanyId ? undefined : () => selectCompany(companyId)}
          />
        ))}
      </ListGroup>
      <Notice tone="neutral" message={t('companies.hint')} />
    </Screen>
  );
}
