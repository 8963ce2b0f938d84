import { View } from 'react-native';
import type { GradientProps } from '../../src/components/Gradient';

export function CssGradient({ colors, start, end, locations, style }: GradientProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const colorStops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  const background = `linear-gradient(${angle}rad, ${colorStops.join(', ')})`;

  return (
    <View style={style}>
      <div style={{ position: 'absolute', inset: 0, borderRadius: 'inherit', background }} />
    </View>
  );
}
