import { StyleSheet, type DimensionValue } from 'react-native';

import { Gradient, TOP_TO_BOTTOM } from '../../../components/Gradient';
import { applyOpacity, getPlayerColor, useTheme } from '../../../theme';

const TOP_OPACITIES = { dark: 0.32, light: 0.45 };

interface PlayerBackdropProps {
  playerIndex: number;
  height: DimensionValue;
}

export function PlayerBackdrop({ playerIndex, height }: PlayerBackdropProps) {
  const { scheme } = useTheme();
  const color = getPlayerColor(playerIndex);
  return (
    <Gradient
      colors={[applyOpacity(color, TOP_OPACITIES[scheme]), applyOpacity(color, 0)]}
      style={[StyleSheet.absoluteFill, { height }]}
      {...TOP_TO_BOTTOM}
    />
  );
}
