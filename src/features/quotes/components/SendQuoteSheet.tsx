import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatWrappableEmail } from '../../../shared/domain/formatWrappableEmail';
import type { Lead } from '../../../shared/domain/records';
import { createEmailSchema, EmailField, FormSheet, useAppForm } from '../../../shared/forms';
import { useRecord, useRecordsBy } from '../../../shared/sync';
import { Avatar, IconTile, ListGroup, ListRow, Notice, Text } from '../../../shared/ui';
import { TotalBanner } from '../../lineItems';
import type { QuoteFields } from '../domain/quoteFields';
import { useRecipient } from '../hooks/useRecipient';
import { summarizeConditions } from './quoteLabels';

interface SendQuoteSheetProps {
  lead: Lead;
  fields: QuoteFields;
  total: string;
  onSend(newEmail: string | null): Promise<void>;
  onClose(): void;
}

export function SendQuoteSheet({ lead, fields, total, onSend, onClose }: SendQuoteSheetProps): ReactNode {
  const { t } = useTranslation(['quotes', 'lineItems']);
  const recipient = useRecipient(lead);
  const jointOwner = useRecord('member', lead.jointOwnerId);
  const sentVersion = useRecordsBy('quote', 'leadId', lead.id).find(({ status }) => status === 'sent');
  const form = useAppForm({
    schema: z.object({ email: recipient.email ? z.string() : createEmailSchema() }),
    defaultValues: { email: '' },
    onSubmit: ({ email }) => onSend(recipient.email ? null : email),
  });
  return (
    <FormSheet title={t('send.title')} form={form} submitLabel={t('send.confirm')} onClose={onClose}>
      <ListGroup>
        <ListRow
          title={lead.name}
          subtitle={recipient.email ? formatWrappableEmail(recipient.email) : t('send.noEmail')}
          maxLineCount={0}
          leading={<Avatar name={lead.name} tone="info" />}
        />
        {jointOwner?.active && (
          <ListRow
            title={jointOwner.name}
            subtitle={formatWrappableEmail(jointOwner.email)}
            maxLineCount={0}
            leading={<Avatar name={jointOwner.name} tone="info" />}
          />
        )}
        <ListRow
          title={t('lineItems:itemCount', { count: fields.items.length })}
          subtitle={summarizeConditions(fields)}
          leading={<IconTile icon={FileText} />}
        />
      </ListGroup>
      {!recipient.email && (
        <EmailField
          form={form}
          name="email"
          label={t('recipient.email')}
          hint={t('send.emailHint')}
          autoFocus
        />
      )}
      <TotalBanner total={total} />
      {sentVersion && <Notice tone="info" message={t('send.replaces', { version: sentVersion.version })} />}
      <Text variant="secondary">
        {t(recipient.member?.authUid ? 'send.memberMessage' : 'send.inviteMessage')}
      </Text>
    </FormSheet>
  );
}
