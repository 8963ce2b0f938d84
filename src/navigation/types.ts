import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Axis } from '../domain/axes';
import type { AxisDelta } from '../domain/profile';
import type { CuratorParamList } from './curatorScreens';
import type { GroupGameParamList } from './groupGameScreens';

export type TabParamList = {
  Home: undefined;
  Profile: undefined;
  Settings: undefined;
};

export type StackParamList = CuratorParamList &
  GroupGameParamList & {
    Welcome: undefined;
    Onboarding: undefined;
    AccountRecovery: undefined;
    SignIn: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Title: { titleId: string };
    Dilemma: { dilemmaId: string };
    /** `confirmation` is present when the answer was confirmed just now. */
    Result: { dilemmaId: string; confirmation?: { optionId: string; deltas: AxisDelta[] } };
    Concepts: undefined;
    Concept: { conceptId: string };
    Axis: { axis: Axis };
    StatsBrowser: undefined;
    ShareProfile: undefined;
    Demographics: undefined;
    About: undefined;
  };

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;
