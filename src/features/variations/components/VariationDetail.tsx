import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Variation } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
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
      header={<DetailHeader title={t('numberedTitle', { number })} menuActions={menuActions} />}
      footer={status === 'sent' && !isStaff ? <ResponseButtons variationId={variationId} /> : pdfButton}
      trailingContent={
        <>
          {variation.items.length > 0 && (
            <TotalBanner total={variation.total} snapshot={contract?.snapshot} />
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
        caption={joinDetails(
          contract && splitAddress(contract.job.address).street,
          sentAt && t('detail.sentOn', { date: formatShortDate(sentAt) }),
        )}
      />
      {status === 'sent' && <EmailHoldNotice jobId={variation.jobId} subject="variation" />}
      <VariationOutcome variation={variation} />
      <ContractEffectCard variation={variation} />
    </ReadOnlyLineList>
  );
}
