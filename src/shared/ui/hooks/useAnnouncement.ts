import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to screen reader users whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
