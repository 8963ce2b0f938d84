import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import {
  useContext,
  useDeferredValue,
  useMemo,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { I18nContext, I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScreenContainer } from 'react-native-screens';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const INACTIVE = 0;
const ACTIVE = 2;

/** A hidden tab changes its language in a background render, after the selected tab has. */
function TabScreen({ isSelected, children }: { isSelected: boolean; children: ReactNode }) {
  const { i18n } = useContext(I18nContext);
  const deferredI18n = useDeferredValue(i18n);
  return (
    <Screen
      enabled
      activityState={isSelected ? ACTIVE : INACTIVE}
      aria-hidden={!isSelected}
      style={StyleSheet.absoluteFill}
    >
      <I18nextProvider i18n={isSelected ? i18n : deferredI18n}>{children}</I18nextProvider>
    </Screen>
  );
}

/** Bottom tabs inside the stack. A tab mounts on its first visit and then keeps its state. */
function TabNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, {
    children,
  });
  const [visitedIndexes, setVisitedIndexes] = useState([state.index]);
  if (!visitedIndexes.includes(state.index)) {
    setVisitedIndexes([...visitedIndexes, state.index]);
  }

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
          {state.routes.map(
            ({ key }, index) =>
              visitedIndexes.includes(index) && (
                <TabScreen key={key} isSelected={index === state.index}>
                  {descriptors[key]?.render()}
                </TabScreen>
              ),
          )}
        </ScreenContainer>
      </SafeAreaInsetsContext>
      <TabBar selectedName={state.routes[state.index]?.name} onSelect={selectTab} />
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
