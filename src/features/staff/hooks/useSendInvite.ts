import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { generateId } from '../../../shared/lib/generateId';
import { useWorkspace } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import type { InviteFields } from '../domain/inviteSchema';

/** The server revokes any earlier invite to the same e-mail, so this also resends. */
export function useSendInvite(): (fields: InviteFields) => Promise<void> {
  const { t } = useTranslation('staff');
  const workspace = useWorkspace();
  const showToast = useToast();
  // A retry after a lost response is then the same request, and sends no second e-mail.
  const [id] = useState(generateId);

  return async ({ name, email, role }) => {
    await workspace.sendOnline(buildRequest('post', '/invites', { body: { id, name, email, role } }));
    showToast(t('invite.sent', { email }));
  };
}
