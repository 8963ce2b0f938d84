import { createIconSet } from '@react-native-vector-icons/common';
import { Platform } from 'react-native';

import { useTheme, type ColorName } from '../theme';
import { ICON_GLYPHS } from './iconGlyphs';

const MaterialDesignIcons = createIconSet(ICON_GLYPHS, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

export type IconName = keyof typeof ICON_GLYPHS;

export const SHARE_ICON = Platform.OS === 'android' ? 'share-variant-outline' : 'export-variant';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control supplies the accessibility label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
