import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/form/FormField';
import { getPoleNames } from '../../components/profile/getPoleNames';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AXES, type Axis } from '../../domain/axes';
import { TAG_STRENGTHS } from '../../domain/curator/fieldRules';
import type { TitleFormValues } from '../../domain/curator/titleForm';

const DEFAULT_STRENGTH = 2;

function TagPicker({ axis }: { axis: Axis }) {
  const { t } = useTranslation();
  const name = `tags.${axis}` as const;
  const { value, onChange } = useController<TitleFormValues, typeof name>({ name }).field;
  const { negative, positive } = getPoleNames(t, axis);
  const axisName = `${negative}–${positive}`;
  const direction = Math.sign(value);
  const strength = Math.abs(value);
  return (
    <FormField name={name}>
      <SegmentedControl
        label={axisName}
        options={[
          { value: -1, label: negative },
          { value: 0, label: t('curator.tags.none') },
          { value: 1, label: positive },
        ]}
        value={direction}
        onChange={(nextDirection) => onChange(nextDirection * (strength || DEFAULT_STRENGTH))}
      />
      {direction !== 0 && (
        <ChipGroup
          label={t('curator.tags.strength', { axis: axisName })}
          options={TAG_STRENGTHS.map((option) => ({
            value: option,
            label: t(`curator.tags.strengths.level${option}`),
          }))}
          overflow="wrap"
          value={strength}
          onChange={(nextStrength) => onChange(direction * nextStrength)}
        />
      )}
    </FormField>
  );
}

export function TagsField() {
  return AXES.map((axis) => <TagPicker key={axis} axis={axis} />);
}
