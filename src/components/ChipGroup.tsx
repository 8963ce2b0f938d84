import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Chip } from './Chip';
import type { RadioGroupProps } from './radioGroup';

interface ChipGroupProps<Value> extends RadioGroupProps<Value> {
  /** `scroll` keeps one line and extends across the screen margins; `wrap` adds lines. */
  overflow: 'scroll' | 'wrap';
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  overflow,
}: ChipGroupProps<Value>) {
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.row, styles[overflow]]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (overflow === 'wrap') {
    return group;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroll: { paddingHorizontal: sizes.screenMargin },
  scrollView: { flexGrow: 0, marginHorizontal: -sizes.screenMargin },
});
