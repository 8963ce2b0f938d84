import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useTheme } from '../theme';
import { RootStack } from './RootStack';
import type { StackParamList } from './types';
import { useDeepLinks } from './useDeepLinks';

export function RootNavigator() {
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);

  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [hasContentScreens, setHasContentScreens] = useState(false);
  useDeepLinks(navigationRef, hasContentScreens);

  function detectContentScreens() {
    setHasContentScreens(navigationRef.getRootState()?.routeNames.includes('Title') ?? false);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={detectContentScreens}
      onStateChange={detectContentScreens}
    >
      <RootStack />
    </NavigationContainer>
  );
}
