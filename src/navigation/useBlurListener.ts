import { useEffect } from 'react';

import { useStackNavigation } from './useStackNavigation';

/** A sheet closes with this hook, because its modal would cover the screen that a link opens. */
export function useBlurListener(onBlur: () => void): void {
  const navigation = useStackNavigation();
  useEffect(() => navigation.addListener('blur', onBlur), [navigation, onBlur]);
}
