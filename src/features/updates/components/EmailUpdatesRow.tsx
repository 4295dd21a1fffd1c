import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMember, useIsPending, useMutate } from '../../../shared/sync';
import { SwitchRow, useErrorToast } from '../../../shared/ui';
import { setEmailNotifications } from '../application/updateMutations';

export function EmailUpdatesRow(): ReactNode {
  const { t } = useTranslation(['updates', 'common']);
  const mutate = useMutate();
  const showError = useErrorToast();
  const { id: memberId, emailNotifications } = useCurrentMember();
  const isPending = useIsPending(setEmailNotifications.getTargetId({ memberId, emailNotifications }));
  return (
    <SwitchRow
      label={t('email.label')}
      hint={t(isPending ? 'common:states.waitingToSend' : 'email.hint')}
      isOn={emailNotifications}
      onChange={isOn =>
        mutate(setEmailNotifications, { memberId, emailNotifications: isOn }).catch(showError)
      }
    />
  );
}
