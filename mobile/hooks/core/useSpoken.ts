import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say a message as it appears. A browser does so by the element's role alone. */
export function useSpoken(message: string | null | undefined | false): void {
  useEffect(() => {
    if (message && process.env.EXPO_OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
