import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isZero, type MoneyFormatter, subtractMoney } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useMoneyFormatter } from '../../../shared/sync';
import { ListGroup, ListRow, Notice, Section, Text } from '../../../shared/ui';
import { formatKind, formatRate, type LineItem } from '../../lineItems';
import { formatPriceChange } from '../../variations';
import { compareLines, type LineChange } from '../domain/quoteChanges';
import { CONDITION_TEXT_NAMES, type QuoteFields } from '../domain/quoteFields';

const CHANGE_TYPES = ['added', 'changed', 'removed'] as const;
const PAGE_SIZE = 25;

function describeRate(line: LineItem, formatMoney: MoneyFormatter): string {
  return joinDetails(formatKind(line.kind), formatRate(line, formatMoney(line.unitPrice)));
}

function DifferenceText({ amount, formatMoney }: { amount: string; formatMoney: MoneyFormatter }): ReactNode {
  return (
    <Text variant="secondaryStrong" isAmount>
      {formatPriceChange(amount, formatMoney)}
    </Text>
  );
}

function LineChangeSection({ title, changes }: { title: string; changes: LineChange[] }): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function describeChange({ line, previousLine }: LineChange): string {
    if (!previousLine) {
      return describeRate(line, formatMoney);
    }
    const previousDescription =
      previousLine.description === line.description ? null : previousLine.description;
    return t('comparison.nowAndBefore', {
      now: describeRate(line, formatMoney),
      before: joinDetails(previousDescription, describeRate(previousLine, formatMoney)),
    });
  }

  return (
    <Section title={joinDetails(title, String(changes.length))}>
      <ListGroup>
        {changes.slice(0, visibleCount).map(change => (
          <ListRow
            key={change.line.id}
            title={change.line.description}
            subtitle={describeChange(change)}
            maxLineCount={0}
            summary={<DifferenceText amount={change.amountDifference} formatMoney={formatMoney} />}
          />
        ))}
        {changes.length > visibleCount && (
          <ListRow
            title={t('comparison.showMore')}
            titleColor="link"
            trailing={null}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

export function ChangeList({
  previousFields,
  fields,
}: {
  previousFields: QuoteFields;
  fields: QuoteFields;
}): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const lineChanges = compareLines(previousFields.items, fields.items);
  const discountEffect = subtractMoney(previousFields.discount, fields.discount);
  const rewordedNames = CONDITION_TEXT_NAMES.filter(name => fields[name] !== previousFields[name]);
  return (
    <>
      {lineChanges.length === 0 && <Notice tone="neutral" message={t('comparison.sameItems')} />}
      {CHANGE_TYPES.map(type => {
        const changes = lineChanges.filter(change => change.type === type);
        return (
          changes.length > 0 && (
            <LineChangeSection key={type} title={t(`comparison.${type}`)} changes={changes} />
          )
        );
      })}
      {(!isZero(discountEffect) || rewordedNames.length > 0) && (
        <Section title={t('comparison.other')}>
          <ListGroup>
            {!isZero(discountEffect) && (
              <ListRow
                title={t('totals.discount')}
                subtitle={t('comparison.nowAndBefore', {
                  now: formatMoney(fields.discount),
                  before: formatMoney(previousFields.discount),
                })}
                summary={<DifferenceText amount={discountEffect} formatMoney={formatMoney} />}
              />
            )}
            {rewordedNames.map(name => (
              <ListRow key={name} title={t(`conditions.${name}`)} subtitle={t('comparison.reworded')} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
