import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, useTheme } from '../../theme';
import { Gradient, type GradientProps } from '../Gradient';

const IMAGE_OPACITIES = { dark: 0.36, light: 0.2 };

interface PosterTintProps {
  thumbhash: string | null;
  /** The background that the tint fades into. */
  fadeColor: 'background' | 'surface';
  direction: Pick<GradientProps, 'start' | 'end'>;
  style?: StyleProp<ViewStyle>;
}

/** Tints a background with the poster's blurred colors, from its hash and without the network. */
export function PosterTint({ thumbhash, fadeColor, direction, style }: PosterTintProps) {
  const { colors, scheme } = useTheme();
  if (thumbhash === null) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, style]}>
      <Image
        placeholder={{ thumbhash }}
        placeholderContentFit="fill"
        recyclingKey={thumbhash}
        style={[StyleSheet.absoluteFill, { opacity: IMAGE_OPACITIES[scheme] }]}
      />
      <Gradient
        colors={[applyOpacity(colors[fadeColor], 0), colors[fadeColor]]}
        style={StyleSheet.absoluteFill}
        {...direction}
      />
    </View>
  );
}
