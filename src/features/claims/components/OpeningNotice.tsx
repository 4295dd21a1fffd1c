import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission } from '../../../shared/sync';
import { Button, Notice } from '../../../shared/ui';

/** Replaces the PDF row of an opening balance, which has no PDF. */
export function OpeningNotice({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('claims');
  const navigation = useAppNavigation();
  const isStaff = usePermission('actAsStaff');
  const canEdit = usePermission('manageClaims');
  return (
    <Notice tone="neutral" message={t(isStaff ? 'opening.staffNote' : 'opening.customerNote')}>
      {canEdit && (
        <Button
          label={t('opening.correct')}
          variant="secondary"
          className="mt-2"
          onPress={() => navigation.navigate('OpeningBalance', { jobId })}
        />
      )}
    </Notice>
  );
}
