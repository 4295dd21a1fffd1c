import type { ReactNode } from 'react';
import { Text } from '../ui';
import { useAnnouncement } from '../ui/hooks/useAnnouncement';

/** Renders nothing without a `message`. */
export function FieldErrorText({ message, className }: { message?: string; className?: string }): ReactNode {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="secondary" color="error" className={className}>
      {message}
    </Text>
  ) : null;
}
