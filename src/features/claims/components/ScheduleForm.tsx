import type { PropsWithChildren, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isNegative, isZero, negateMoney, subtractMoney } from '../../../shared/domain/money';
import { type AppForm, FieldErrorText, SubmitButton } from '../../../shared/forms';
import { DetailHeader, Input, ListGroup, Screen, StatusPill, Text } from '../../../shared/ui';
import type { ScheduleFormValues } from '../domain/claimSchemas';
import {
  buildInstalments,
  formatPercent,
  FULL_PERCENT,
  type ScheduleRow,
  sumPercents,
} from '../domain/schedules';
import { type ScheduleSource, useScheduleForm } from '../hooks/useScheduleForm';
import { AmountText } from './AmountText';

interface PercentRowProps {
  form: AppForm<ScheduleFormValues>;
  index: number;
  row: ScheduleRow;
  amount: string | undefined;
}

function PercentRow({ form, index, row, amount }: PercentRowProps): ReactNode {
  const { t } = useTranslation('claims');
  const { field, fieldState } = useController({ control: form.control, name: `percents.${index}` });
  return (
    <View className="gap-1 py-2 pl-4 pr-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {row.name}
          </Text>
          {amount ? <AmountText amount={amount} variant="secondary" /> : null}
          {isZero(row.percent) && <Text variant="secondary">{t('schedule.noClaim')}</Text>}
        </View>
        <View className="w-28">
          <Input
            inputRef={field.ref}
            aria-label={t('schedule.percentLabel', { name: row.name })}
            inputMode="decimal"
            placeholder="0"
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            className="min-h-11 pr-1.5 text-right"
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            hasError={fieldState.invalid}
            trailing={
              <Text color="muted-foreground" maxFontSizeMultiplier={1.2} className="pr-3.5">
                %
              </Text>
            }
          />
        </View>
      </View>
      <FieldErrorText message={fieldState.error?.message} />
    </View>
  );
}

function TotalPill({ total }: { total: string }): ReactNode {
  const { t } = useTranslation('claims');
  const shortfall = subtractMoney(FULL_PERCENT, total);
  if (isZero(total)) {
    return <StatusPill label={t('schedule.noClaims')} tone="neutral" />;
  }
  if (isZero(shortfall)) {
    return <StatusPill label={t('schedule.complete')} tone="success" />;
  }
  return isNegative(shortfall) ? (
    <StatusPill
      label={t('schedule.excess', { percent: formatPercent(negateMoney(shortfall)) })}
      tone="danger"
    />
  ) : (
    <StatusPill label={t('schedule.shortfall', { percent: formatPercent(shortfall) })} tone="warning" />
  );
}

interface ScheduleFormProps extends PropsWithChildren {
  source: ScheduleSource;
  /** With it, each row shows its amount. */
  contractPrice?: string;
}

export function ScheduleForm({ source, contractPrice, children }: ScheduleFormProps): ReactNode {
  const { t } = useTranslation(['claims', 'common']);
  const { form, typedRows } = useScheduleForm(source);
  const total = sumPercents(typedRows);
  const instalments = contractPrice ? buildInstalments(contractPrice, typedRows) : [];
  const footer = (
    <>
      <View accessible role="summary" className="flex-row items-center gap-3">
        <Text variant="cardTitle" isAmount className="flex-1">
          {t('schedule.total', { percent: formatPercent(total) })}
        </Text>
        <TotalPill total={total} />
      </View>
      <SubmitButton form={form} label={t('common:actions.save')} />
    </>
  );
  return (
    <Screen header={<DetailHeader title={t('schedule.title')} />} footer={footer}>
      {children}
      <ListGroup>
        {typedRows.map((row, index) => (
          <PercentRow
            key={row.stageId ?? 'deposit'}
            form={form}
            index={index}
            row={row}
            amount={instalments.find(({ stageId }) => stageId === row.stageId)?.amount}
          />
        ))}
      </ListGroup>
      <Text variant="caption">{t('schedule.legalNote')}</Text>
    </Screen>
  );
}
