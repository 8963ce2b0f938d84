import type { Dilemma } from '../domain/catalog';
import type { Bilingual } from '../domain/localizedText';
import { CuratorCatalogScreen } from '../screens/CuratorCatalog/CuratorCatalogScreen';
import { DilemmaEditorScreen } from '../screens/DilemmaEditor/DilemmaEditorScreen';
import { DilemmaPreviewScreen } from '../screens/DilemmaPreview/DilemmaPreviewScreen';
import { TitleEditorScreen } from '../screens/TitleEditor/TitleEditorScreen';
import { Stack } from './Stack';

export type CuratorParamList = {
  CuratorCatalog: undefined;
  /** Without `titleId`, the form creates a title. */
  TitleEditor: { titleId?: string };
  /** Without `dilemmaId`, the form creates a dilemma. */
  DilemmaEditor: { titleId: string; dilemmaId?: string };
  /** Takes the content itself, because it shows values that are not saved. */
  DilemmaPreview: { title: Bilingual<'name'>; dilemma: Dilemma };
};

export const curatorScreens = (
  <Stack.Group>
    <Stack.Screen name="CuratorCatalog" getComponent={() => CuratorCatalogScreen} />
    <Stack.Screen name="TitleEditor" getComponent={() => TitleEditorScreen} />
    <Stack.Screen name="DilemmaEditor" getComponent={() => DilemmaEditorScreen} />
    <Stack.Screen name="DilemmaPreview" getComponent={() => DilemmaPreviewScreen} />
  </Stack.Group>
);
