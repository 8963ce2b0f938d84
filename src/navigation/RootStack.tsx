import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '../screens/About/AboutScreen';
import { AccountRecoveryScreen } from '../screens/AccountRecovery/AccountRecoveryScreen';
import { AxisScreen } from '../screens/Axis/AxisScreen';
import { ConceptScreen } from '../screens/Concept/ConceptScreen';
import { ConceptsScreen } from '../screens/Concepts/ConceptsScreen';
import { DemographicsScreen } from '../screens/Demographics/DemographicsScreen';
import { DilemmaScreen } from '../screens/Dilemma/DilemmaScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { ResultScreen } from '../screens/Result/ResultScreen';
import { ShareProfileScreen } from '../screens/ShareProfile/ShareProfileScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { StatsBrowserScreen } from '../screens/StatsBrowser/StatsBrowserScreen';
import { TitleScreen } from '../screens/Title/TitleScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { selectIsCurator, selectSessionPhase, useAppSelector } from '../store';
import { curatorScreens } from './curatorScreens';
import { groupGameScreens } from './groupGameScreens';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

/**
 * The session phase decides which screens exist, so no screen can outlive its account. Metro
 * inlines requires, so a screen given by `getComponent` loads its modules on the first visit.
 */
export function RootStack() {
  const phase = useAppSelector(selectSessionPhase);
  const isCurator = useAppSelector(selectIsCurator);
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        animation: isMotionReduced ? 'none' : undefined,
      }}
    >
      {phase === 'welcome' && <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />}
      {phase === 'onboarding' && (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      {phase === 'accountRecovery' && (
        <Stack.Screen name="AccountRecovery" getComponent={() => AccountRecoveryScreen} />
      )}
      {phase === 'ready' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="Title"
            component={TitleScreen}
            getId={({ params }) => params.titleId}
          />
          <Stack.Screen
            name="Dilemma"
            component={DilemmaScreen}
            getId={({ params }) => params.dilemmaId}
          />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen name="Concepts" getComponent={() => ConceptsScreen} />
          <Stack.Screen name="Concept" getComponent={() => ConceptScreen} />
          <Stack.Screen name="Axis" getComponent={() => AxisScreen} />
          <Stack.Screen name="StatsBrowser" getComponent={() => StatsBrowserScreen} />
          <Stack.Screen name="ShareProfile" getComponent={() => ShareProfileScreen} />
          <Stack.Screen name="Demographics" getComponent={() => DemographicsScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
          {groupGameScreens}
          {isCurator && curatorScreens}
        </Stack.Group>
      )}
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} navigationKey={phase} />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
