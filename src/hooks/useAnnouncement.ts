import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has VoiceOver or TalkBack read `message` whenever it changes. Browsers have no such call: there,
 * the element that shows the message needs the `alert` or `status` role.
 */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
