import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../../shared/sync';
import { FilterChips, ListScreen } from '../../../shared/ui';
import { type DisplayLine, hasPrice } from '../domain/lineItems';
import { formatSectionName } from '../domain/lineLabels';
import { useSectionFilter } from '../hooks/useSectionFilter';
import { LineItemRow } from './LineItemRow';
import { SectionSubtotal } from './SectionSubtotal';

interface ReadOnlyLineListProps extends PropsWithChildren {
  items: readonly DisplayLine[];
  /** The heading of a list that has no sections. It defaults to the item count. */
  title?: string;
  header: ReactNode;
  footer: ReactNode;
  emptyState?: ReactNode;
  trailingContent?: ReactNode;
}

/** A screen of priced lines in sections, with `children` above them. */
export function ReadOnlyLineList({
  items,
  title,
  children,
  ...screenProps
}: ReadOnlyLineListProps): ReactNode {
  const { t } = useTranslation('lineItems');
  const formatMoney = useMoneyFormatter();
  const { visibleSections, hasNamedSection, chips } = useSectionFilter(items);
  const hasSubtotals = hasNamedSection && items.every(hasPrice);
  return (
    <ListScreen
      {...screenProps}
      sections={visibleSections.map(({ name, lines }) => ({
        key: `section/${name}`,
        title: hasNamedSection ? formatSectionName(name) : (title ?? t('itemCount', { count: lines.length })),
        action: hasSubtotals && <SectionSubtotal lines={lines.filter(hasPrice)} formatMoney={formatMoney} />,
        data: lines,
      }))}
      renderItem={item => <LineItemRow item={item} formatMoney={formatMoney} />}
    >
      {children}
      {chips && <FilterChips {...chips} />}
    </ListScreen>
  );
}
