import type { StageState } from '../../../shared/domain/jobs';

export const BAR_STYLES = {
  not_started: { boxClass: 'border-link bg-info', textColor: 'on-info' },
  in_progress: { boxClass: 'border-primary bg-primary', textColor: 'on-primary' },
  overdue: { boxClass: 'border-destructive bg-destructive', textColor: 'on-primary' },
  complete: { boxClass: 'border-positive bg-success', textColor: 'on-success' },
} as const satisfies Record<StageState | 'overdue', { boxClass: string; textColor: string }>;

/** The chart and its key both draw these. */
export const MARK_CLASSES = {
  actual: 'h-1 rounded-full bg-positive',
  dueFinish: 'size-2 rotate-45 bg-foreground',
  late: 'h-1 rounded-full bg-destructive',
  today: 'h-full w-0.5 bg-foreground',
  dayOff: 'bg-muted',
};
