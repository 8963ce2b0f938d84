import { GroupGameScreen } from '../screens/GroupGame/GroupGameScreen';
import { ShareGroupGameScreen } from '../screens/GroupGame/ShareGroupGameScreen';
import { Stack } from './Stack';

export type GroupGameParamList = {
  GroupGame: { titleId: string };
  ShareGroupGame: undefined;
};

export const groupGameScreens = (
  <Stack.Group>
    <Stack.Screen name="GroupGame" component={GroupGameScreen} />
    <Stack.Screen name="ShareGroupGame" component={ShareGroupGameScreen} />
  </Stack.Group>
);
