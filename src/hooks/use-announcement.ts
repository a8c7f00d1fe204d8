import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the message as it appears, and again when it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
