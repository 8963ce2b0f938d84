import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False inside content that is mounted but hidden, such as an unselected tab. */
export const IsVisibleContext = createContext(true);

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string): void {
  const isVisible = useContext(IsVisibleContext);
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isVisible]);
}
