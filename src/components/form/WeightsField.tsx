import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AXES, AXIS_POLES, getPole, type Axis, type AxisValues } from '../../domain/axes';
import { WEIGHTS } from '../../domain/curator/fieldRules';
import { formatScore } from '../../i18n';
import { spacing, useIsCompactLayout } from '../../theme';
import { getPoleNames } from '../profile/getPoleNames';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { describeFieldError } from './describeFieldError';
import { FormField } from './FormField';

interface WeightPickerProps {
  optionLabel: string;
  axis: Axis;
  value: number;
  onChange: (weight: number) => void;
}

function WeightPicker({ optionLabel, axis, ...props }: WeightPickerProps) {
  const { t } = useTranslation();
  // Stacked segments have no left and right end, so each one names its pole.
  const isStacked = useIsCompactLayout();
  const { negative, positive } = getPoleNames(t, axis);
  const options = WEIGHTS.map((weight) => {
    const pole = weight === 0 ? t('curator.neutral') : t(`common.poles.${getPole(axis, weight)}`);
    const accessibilityLabel = `${pole} ${formatScore(weight)}`;
    const label = isStacked ? accessibilityLabel : formatScore(weight);
    return { value: weight, label, accessibilityLabel };
  });
  return (
    <View style={styles.picker}>
      {!isStacked && (
        <View aria-hidden style={styles.poles}>
          <Text variant="caption" color={AXIS_POLES[axis].negative}>
            {negative}
          </Text>
          <Text variant="caption" color={AXIS_POLES[axis].positive}>
            {positive}
          </Text>
        </View>
      )}
      <SegmentedControl
        label={`${optionLabel}: ${negative}–${positive}`}
        options={options}
        {...props}
      />
    </View>
  );
}

/** The three axis weights of one option. */
export function WeightsField({ name, optionLabel }: { name: string; optionLabel: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, AxisValues>>({ name });
  return (
    <FormField name={name} error={describeFieldError(t, fieldState.error)}>
      {AXES.map((axis) => (
        <WeightPicker
          key={axis}
          optionLabel={optionLabel}
          axis={axis}
          value={field.value[axis]}
          onChange={(weight) => field.onChange({ ...field.value, [axis]: weight })}
        />
      ))}
    </FormField>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 2 },
  poles: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.sm },
});
