import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isZero } from '../../../shared/domain/money';
import { CheckboxRow, ListGroup } from '../../../shared/ui';
import { formatPercent, type ScheduleRow } from '../../claims';
import { toggleStage } from '../domain/stageSelection';

interface StagesFieldProps {
  rows: readonly ScheduleRow[];
  stageIds: string[];
  onChange(stageIds: string[]): void;
}

export function StagesField({ rows, stageIds, onChange }: StagesFieldProps): ReactNode {
  const { t } = useTranslation('runningJobs');
  const stages = rows.flatMap(({ stageId, ...row }) => (stageId ? [{ ...row, id: stageId }] : []));
  const orderedIds = stages.map(stage => stage.id);
  return (
    <ListGroup>
      {stages.map(({ id, name, percent }) => (
        <CheckboxRow
          key={id}
          label={name}
          detail={isZero(percent) ? undefined : t('form.share', { percent: formatPercent(percent) })}
          isChecked={stageIds.includes(id)}
          onChange={() => onChange(toggleStage(orderedIds, stageIds, id))}
        />
      ))}
    </ListGroup>
  );
}
