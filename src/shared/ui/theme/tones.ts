import type { ColorToken } from './ThemeProvider';

export type Tone = 'neutral' | 'info' | 'warning' | 'success' | 'danger';

export const TONES = {
  neutral: { fillClass: 'bg-neutral', contentColor: 'on-neutral' },
  info: { fillClass: 'bg-info', contentColor: 'on-info' },
  warning: { fillClass: 'bg-warning', contentColor: 'on-warning' },
  success: { fillClass: 'bg-success', contentColor: 'on-success' },
  danger: { fillClass: 'bg-danger', contentColor: 'on-danger' },
} as const satisfies Record<Tone, { fillClass: string; contentColor: ColorToken }>;
