import Archive from 'lucide-react-native/icons/archive';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWrappableEmail } from '../../../shared/domain/formatWrappableEmail';
import { PasswordField, SubmitButton } from '../../../shared/forms';
import {
  Button,
  DetailHeader,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  useIsCompactWindow,
} from '../../../shared/ui';
import { useDeleteAccountScreen } from '../hooks/useDeleteAccountScreen';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const isCompact = useIsCompactWindow();
  const { form, email, adminCompanyNames, unsentCount, openDeletionPage } = useDeleteAccountScreen();
  return (
    <Screen
      header={<DetailHeader title={t('deletion.title')} />}
      footer={<SubmitButton form={form} label={t('deletion.submit')} variant="destructive" />}
    >
      <ListGroup>
        <ListRow
          title={t('deletion.deletedTitle')}
          subtitle={t('deletion.deletedMessage', { email: formatWrappableEmail(email) })}
          leading={!isCompact && <IconTile icon={UserX} tone="danger" />}
          maxLineCount={0}
        />
        <ListRow
          title={t('deletion.keptTitle')}
          subtitle={t('deletion.keptMessage')}
          leading={!isCompact && <IconTile icon={Archive} tone="neutral" />}
          maxLineCount={0}
        />
      </ListGroup>
      {adminCompanyNames.length > 0 && (
        <Notice
          tone="warning"
          title={t('deletion.adminTitle', { companyNames: adminCompanyNames.join(', ') })}
          message={t('deletion.adminMessage')}
        />
      )}
      {unsentCount > 0 && <Notice tone="warning" message={t('deletion.unsent', { count: unsentCount })} />}
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('deletion.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('deletion.readMore')}
        variant="link"
        className="self-start"
        onPress={openDeletionPage}
      />
    </Screen>
  );
}
