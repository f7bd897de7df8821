import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers say `text` whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
