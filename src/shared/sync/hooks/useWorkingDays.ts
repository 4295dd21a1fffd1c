import { useMemo } from 'react';
import { WorkingDays } from '../../domain/workingDays';
import { useRecords } from './recordHooks';

/** For staff. A customer's replica has no holidays or shutdowns. */
export function useWorkingDays(): WorkingDays {
  const calendars = useRecords('holidayCalendar');
  const shutdowns = useRecords('shutdown');
  return useMemo(() => new WorkingDays(calendars, shutdowns), [calendars, shutdowns]);
}
