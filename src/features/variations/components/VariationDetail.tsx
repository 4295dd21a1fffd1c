import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Variation } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission } from '../../../shared/sync';
import { Button, DetailHeader, Section } from '../../../shared/ui';
import { SignatureImage } from '../../../shared/ui/signature';
import { EmailHoldNotice } from '../../emailHold';
import { ReadOnlyLineList, TotalBanner } from '../../lineItems';
import { useContract } from '../hooks/contractHooks';
import { useWithdrawActions } from '../hooks/useWithdrawActions';
import { ContractEffectCard } from './ContractEffectCard';
import { ResponseButtons } from './ResponseButtons';
import { VariationHeading } from './VariationHeading';
import { VariationOutcome } from './VariationOutcome';

export function VariationDetail({ variation }: { variation: Variation }): ReactNode {
  const { t } = useTranslation(['variations', 'common']);
  const { navigate } = useAppNavigation();
  const isStaff = usePermission('actAsStaff');
  const contract = useContract(variation.jobId);
  const menuActions = useWithdrawActions(variation);
  const { id: variationId, number, status, sentAt, signaturePath } = variation;
  const canRespond = status === 'sent' && !isStaff;
  const pdfButton = status === 'approved' && (
    <Button
      label={t('detail.pdf')}
      icon={FileText}
      variant="secondary"
      onPress={() => navigate('VariationPdf', { variationId })}
    />
  );
  return (
    <ReadOnlyLineList
      items={variation.items}
      header={
        <DetailHeader
          title={t('numberedTitle', { number })}
          subtitle={contract && splitAddress(contract.job.address).street}
          menuActions={menuActions}
        />
      }
      footer={canRespond ? <ResponseButtons variationId={variationId} /> : pdfButton}
      trailingContent={
        <>
          {variation.items.length > 0 && (
            <TotalBanner total={variation.total} snapshot={contract?.snapshot} />
          )}
          {canRespond && (
            <Button
              label={t('response.askQuestion')}
              icon={MessageCircle}
              variant="link"
              onPress={() => navigate('JobMessages', { jobId: variation.jobId })}
            />
          )}
          {signaturePath !== null && (
            <Section title={t('common:signature.title')}>
              <SignatureImage
                path={signaturePath}
                label={t('detail.signatureLabel', { name: variation.signerName })}
                unavailableMessage={t('detail.signatureUnavailable')}
              />
            </Section>
          )}
        </>
      }
    >
      <VariationHeading
        variation={variation}
        caption={sentAt ? t('detail.sentOn', { date: formatShortDate(sentAt) }) : t('detail.notSent')}
      />
      {status === 'sent' && <EmailHoldNotice jobId={variation.jobId} subject="variation" />}
      <VariationOutcome variation={variation} />
      <ContractEffectCard variation={variation} />
    </ReadOnlyLineList>
  );
}
