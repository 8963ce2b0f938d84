import { Stack } from './Stack';

export type CuratorParamList = {
  CuratorCatalog: undefined;
  /** Without `titleId`, the form creates a title. */
  TitleEditor: { titleId?: string };
};

export const curatorScreens = <Stack.Group>{null}</Stack.Group>;
