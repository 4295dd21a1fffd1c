import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  DetailHeader,
  ListGroup,
  ListRow,
  MissingRecordScreen,
  Notice,
  PendingPill,
  RecordHeading,
  Screen,
  Section,
  Text,
} from '../../../shared/ui';
import { AmountText } from '../components/AmountText';
import { ClaimCard } from '../components/ClaimCard';
import { MoneySummary } from '../components/MoneySummary';
import { PaymentsSection } from '../components/PaymentsSection';
import type { JobAccount } from '../domain/jobAccount';
import { formatPercent } from '../domain/schedules';
import { useJobAccount } from '../hooks/useJobAccount';
import { useJobMoneyScreen } from '../hooks/useJobMoneyScreen';

function JobMoney({ account }: { account: JobAccount }): ReactNode {
  const { t } = useTranslation('claims');
  const { street, customerName, claims, noScheduleMessage, mainAction, menuActions, openVariations } =
    useJobMoneyScreen(account);
  return (
    <Screen
      header={<DetailHeader title={t('money.title')} menuActions={menuActions} />}
      footer={mainAction && <Button {...mainAction} />}
      isRefreshable
    >
      <RecordHeading
        title={street}
        subtitle={customerName}
        action={<PendingPill recordId={account.schedule.id} />}
      />
      <MoneySummary account={account} onOpenVariations={openVariations} />
      {noScheduleMessage ? <Notice tone="neutral" message={noScheduleMessage} /> : null}
      {claims.length > 0 && (
        <Section title={t('money.claims')}>
          {claims.map(claim => (
            <ClaimCard key={claim.id} claim={claim} />
          ))}
        </Section>
      )}
      {account.upcomingInstalments.length > 0 && (
        <Section title={t('money.upcoming')}>
          <ListGroup>
            {account.upcomingInstalments.map(({ stageId, name, percent, amount }) => (
              <ListRow
                key={stageId ?? 'deposit'}
                title={name}
                subtitle={t('money.share', { percent: formatPercent(percent) })}
                summary={<AmountText amount={amount} color="muted-foreground" />}
              />
            ))}
          </ListGroup>
          <Text variant="caption">{t('money.upcomingHint')}</Text>
        </Section>
      )}
      <PaymentsSection payments={account.payments} />
    </Screen>
  );
}

export function JobMoneyScreen({ route }: ScreenProps<'JobMoney'>): ReactNode {
  const { t } = useTranslation('claims');
  const account = useJobAccount(route.params.jobId);
  return account ? <JobMoney account={account} /> : <MissingRecordScreen title={t('money.title')} />;
}
