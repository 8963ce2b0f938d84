import { View } from 'react-native';

import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useIsCompactLayout,
  useIsNarrowLayout,
} from '../theme';
import type { RadioGroupProps } from './radioGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_VARIANTS = {
  regular: { selected: 'bodyStrong', unselected: 'body' },
  small: { selected: 'labelStrong', unselected: 'label' },
  narrow: { selected: 'captionStrong', unselected: 'caption' },
} as const;

interface SegmentedControlProps<Value> extends RadioGroupProps<Value> {
  size?: 'regular' | 'small';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  size = 'small',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isHorizontal = !useIsCompactLayout();
  const isNarrow = useIsNarrowLayout();
  const textVariants = TEXT_VARIANTS[size === 'small' && isNarrow ? 'narrow' : size];
  // Segments are nearly equal, but a long label can take width from its neighbours.
  const minWidth = `${90 / options.length}%` as const;
  // Fully rounded ends would cut into a label of two lines.
  const isMultiline = options.some((option) => option.label.includes('\n'));
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isHorizontal && styles.row, isMultiline && styles.multilineTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, styles[size], isHorizontal && [styles.column, { minWidth }]]}
          >
            <View
              style={[
                styles.segment,
                isMultiline && styles.multilineSegment,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant={textVariants[isSelected ? 'selected' : 'unselected']}
                color={isSelected ? 'background' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.sheet, backgroundColor: colors.surfaceRaised },
  row: { flexDirection: 'row' },
  target: { padding: spacing.xs },
  regular: { minHeight: 50 },
  small: { minHeight: sizes.touchTarget },
  column: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
  multilineTrack: { borderRadius: radii.field },
  multilineSegment: { borderRadius: radii.field - spacing.xs },
  selected: { backgroundColor: colors.text },
}));
