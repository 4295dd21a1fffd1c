import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  House,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  StatusPill,
  TabHeader,
} from '../../../shared/ui';
import { SignedInAccount } from '../components/SignedInAccount';
import { useCompanyPicker } from '../hooks/useCompanyPicker';

export function CompanyPickerScreen(): ReactNode {
  const { t } = useTranslation(['company', 'common']);
  const { memberships, openingCompanyId, revokedCompanyName, selectCompany, openSetup } = useCompanyPicker();
  return (
    <Screen header={<TabHeader title={t('picker.title')} subtitle={t('picker.subtitle')} />}>
      {revokedCompanyName ? (
        <Notice tone="warning" message={t('picker.revoked', { companyName: revokedCompanyName })} />
      ) : null}
      <ListGroup>
        <House phase="complete" aspectRatio={2.3} />
        {memberships.map(({ companyId, companyName, role }) => (
          <ListRow
            key={companyId}
            title={companyName}
            subtitle={t(`common:roles.${role}`)}
            leading={<Avatar name={companyName} tone="info" />}
            trailing={
              companyId === openingCompanyId ? (
                <StatusPill label={t('picker.opening')} tone="info" />
              ) : undefined
            }
            onPress={() => selectCompany(companyId)}
          />
        ))}
      </ListGroup>
      <Button label={t('picker.openSetup')} icon={Plus} variant="link" onPress={openSetup} />
      <View className="grow justify-end">
        <SignedInAccount />
      </View>
    </Screen>
  );
}
