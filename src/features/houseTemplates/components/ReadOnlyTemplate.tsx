import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HouseTemplate } from '../../../shared/domain/records';
import { DetailHeader, DetailRow, ListGroup, Notice, RecordHeading } from '../../../shared/ui';
import { calculateSubtotal, ReadOnlyLineList, TotalBanner } from '../../lineItems';

export function ReadOnlyTemplate({ template }: { template: HouseTemplate }): ReactNode {
  const { t } = useTranslation('houseTemplates');
  return (
    <ReadOnlyLineList
      items={template.items}
      header={<DetailHeader title={t('editor.title')} />}
      footer={<TotalBanner total={calculateSubtotal(template.items)} />}
      emptyState={<Notice tone="neutral" message={t('editor.noItems')} />}
      trailingContent={
        <ListGroup>
          <DetailRow
            label={t('scope.inclusions')}
            value={template.inclusions || t('scope.companyDefaults')}
          />
          <DetailRow
            label={t('scope.exclusions')}
            value={template.exclusions || t('scope.companyDefaults')}
          />
        </ListGroup>
      }
    >
      <RecordHeading title={template.name} />
    </ReadOnlyLineList>
  );
}
