import { Stack } from './Stack';

export type GroupGameParamList = {
  GroupGame: { titleId: string };
};

export const groupGameScreens = <Stack.Group>{null}</Stack.Group>;
