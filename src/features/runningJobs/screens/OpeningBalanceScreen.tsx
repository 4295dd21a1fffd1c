import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { MoneyField, SubmitButton } from '../../../shared/forms';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import type { ScreenProps } from '../../../shared/navigation';
import { useJob, useMoneyFormatter } from '../../../shared/sync';
import {
  DetailHeader,
  Icon,
  ListGroup,
  ListRow,
  MissingRecordScreen,
  Notice,
  Screen,
  Section,
  Text,
} from '../../../shared/ui';
import { type JobAccount, OpeningPreviewCard, useJobAccount } from '../../claims';
import { AmountFields } from '../components/AmountFields';
import { StagesField } from '../components/StagesField';
import type { OpeningFields } from '../domain/runningJobSchemas';
import { useOpeningBalanceForm } from '../hooks/useOpeningBalanceForm';

function OpeningBalanceForm({ account, stored }: { account: JobAccount; stored: OpeningFields }): ReactNode {
  const { t } = useTranslation(['runningJobs', 'common']);
  const { form, rows, stageIds, preview, setStageIds } = useOpeningBalanceForm(account, stored);
  const formatMoney = useMoneyFormatter();
  const address = useJob(account.schedule.jobId)?.address;
  const contractFields = useDisclosure();

  function renderContract(): ReactNode {
    if (account.isScheduleLocked) {
      return <Notice tone="neutral" message={t('correction.locked')} />;
    }
    if (!contractFields.isOpen) {
      return (
        <ListGroup>
          <ListRow
            title={t('correction.contract')}
            subtitle={joinDetails(
              formatMoney(stored.contractPrice),
              t('correction.coveredCount', { count: stageIds.length }),
            )}
            trailing={<Icon icon={ChevronDown} color="muted-foreground" />}
            onPress={contractFields.open}
          />
        </ListGroup>
      );
    }
    return (
      <>
        <MoneyField form={form} name="contractPrice" label={t('form.contractPrice')} />
        <Section title={t('correction.stages')}>
          <Text variant="secondary">{t('correction.stagesHint')}</Text>
          <StagesField rows={rows} stageIds={stageIds} onChange={setStageIds} />
        </Section>
      </>
    );
  }

  return (
    <Screen
      header={
        <DetailHeader title={t('correction.title')} subtitle={address && splitAddress(address).street} />
      }
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <Text variant="secondary">{t('correction.explanation')}</Text>
      <AmountFields form={form} hasDueDate={preview?.isOwing ?? true} />
      {renderContract()}
      {preview && <OpeningPreviewCard preview={preview} />}
    </Screen>
  );
}

export function OpeningBalanceScreen({ route }: ScreenProps<'OpeningBalance'>): ReactNode {
  const { t } = useTranslation('runningJobs');
  const account = useJobAccount(route.params.jobId);
  const { opening, invoice } = account?.invoicedClaims.find(claim => claim.opening) ?? {};
  if (!account || !opening || !invoice) {
    return <MissingRecordScreen title={t('correction.title')} />;
  }
  const stored = {
    contractPrice: invoice.contractPrice,
    stageIds: opening.stageIds,
    billedAmount: invoice.amount,
    paidAmount: opening.paidAmount,
    dueOn: invoice.dueOn,
  };
  return <OpeningBalanceForm account={account} stored={stored} />;
}
