import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useContext, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScreenContainer } from 'react-native-screens';

import { IsVisibleContext } from '../components/IsVisibleContext';
import { useIsFirstRenderCommitted } from '../components/useIsFirstRenderCommitted';
import { getI18n, useLocale } from '../i18n';
import { selectLocale, useAppSelector } from '../store';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const INACTIVE = 0;
const ACTIVE = 2;

/** The root provider changes its language in a background render, which suits hidden content. */
function LocaleProvider({ children }: { children: ReactNode }) {
  const isVisible = useContext(IsVisibleContext);
  const currentLocale = useAppSelector(selectLocale);
  const deferredLocale = useLocale();
  const i18n = getI18n(isVisible ? currentLocale : deferredLocale);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

/** An unselected tab mounts in the background after the start-up, and then keeps its state. */
function TabScreen({ isSelected, children }: { isSelected: boolean; children: ReactNode }) {
  const isPreloaded = useIsFirstRenderCommitted();
  const [wasSelected, setWasSelected] = useState(isSelected);
  if (isSelected && !wasSelected) setWasSelected(true);
  if (!wasSelected && !isPreloaded) return null;
  return (
    <Screen
      enabled
      activityState={isSelected ? ACTIVE : INACTIVE}
      aria-hidden={!isSelected}
      style={StyleSheet.absoluteFill}
    >
      <IsVisibleContext value={isSelected}>
        <LocaleProvider>{children}</LocaleProvider>
      </IsVisibleContext>
    </Screen>
  );
}

/** Bottom tabs inside the stack. */
function TabNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, {
    children,
  });

  // The tab bar consumes the bottom inset.
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);

  function selectTab(name: keyof TabParamList) {
    // useScrollToTop listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find((route) => route.name === name)?.key,
    });
    navigation.navigate(name);
  }

  return render(
    <View style={styles.fill}>
      <SafeAreaInsetsContext value={screenInsets}>
        <ScreenContainer enabled hasTwoStates style={styles.fill}>
          {state.routes.map(({ key }, index) => (
            <TabScreen key={key} isSelected={index === state.index}>
              {descriptors[key]?.render()}
            </TabScreen>
          ))}
        </ScreenContainer>
      </SafeAreaInsetsContext>
      <LocaleProvider>
        <TabBar selectedName={state.routes[state.index]?.name} onSelect={selectTab} />
      </LocaleProvider>
    </View>,
  );
}

interface TypedTabNavigator {
  Navigator: typeof TabNavigator;
  Screen: ComponentType<{ name: keyof TabParamList; component: ComponentType }>;
}

// createNavigatorFactory is declared to return `any`.
export const Tab = createNavigatorFactory(TabNavigator)() as TypedTabNavigator;

const styles = StyleSheet.create({ fill: { flex: 1 } });
