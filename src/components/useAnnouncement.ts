import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { IsVisibleContext } from './IsVisibleContext';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string): void {
  const isVisible = useContext(IsVisibleContext);
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isVisible]);
}
