import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { AddPill, Card, ListGroup, Section, Text } from '../../../shared/ui';
import type { HandoverViewModel } from '../hooks/useHandover';
import { DefectRow } from './DefectRow';

export function DefectsSection({ viewModel }: { viewModel: HandoverViewModel }): ReactNode {
  const { t } = useTranslation('handover');
  const navigation = useAppNavigation();
  const { job, handover, defects, canEdit } = viewModel;
  const openCount = defects.filter(defect => !defect.fixed).length;
  return (
    <Section
      title={joinDetails(t('defects.title'), defects.length > 0 && String(defects.length))}
      action={
        canEdit && (
          <AddPill
            label={t('defects.add')}
            onPress={() => navigation.navigate('DefectForm', { jobId: job.id })}
          />
        )
      }
    >
      {defects.length > 0 ? (
        <ListGroup>
          {defects.map(defect => (
            <DefectRow key={defect.id} defect={defect} canEdit={canEdit} />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <Text variant="secondary">{t(canEdit ? 'defects.emptyEditable' : 'defects.empty')}</Text>
        </Card>
      )}
      {openCount > 0 && !handover.signedAt && (
        <Text variant="caption">{t('defects.conversionHint', { count: openCount })}</Text>
      )}
    </Section>
  );
}
