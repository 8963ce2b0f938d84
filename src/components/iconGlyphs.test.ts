import fontGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { ICON_GLYPHS } from './iconGlyphs';

it('maps each icon name to its code point in the installed font', () => {
  const expectedEntries = Object.keys(ICON_GLYPHS).map((name) => [name, fontGlyphs[name]]);
  expect(ICON_GLYPHS).toEqual(Object.fromEntries(expectedEntries));
});
