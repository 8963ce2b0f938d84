import { GroupGameScreen } from '../screens/GroupGame/GroupGameScreen';
import { ShareGroupGameScreen } from '../screens/GroupGame/ShareGroupGameScreen';
import { Stack } from './Stack';

export type GroupGameParamList = {
  GroupGame: { titleId: string };
  ShareGroupGame: undefined;
};

export const groupGameScreens = (
  <Stack.Group>
    <Stack.Screen name="GroupGame" getComponent={() => GroupGameScreen} />
    <Stack.Screen name="ShareGroupGame" getComponent={() => ShareGroupGameScreen} />
  </Stack.Group>
);
