import type { ReactNode } from 'react';
import { CountBadge } from '../../../shared/ui';
import { useUnreadUpdateCount } from '../hooks/useUpdates';

/** `className` offsets the badge from a corner of its parent. */
export function UnreadBadge({ className }: { className: string }): ReactNode {
  return <CountBadge count={useUnreadUpdateCount()} className={className} />;
}
