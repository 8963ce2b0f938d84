import { useController, useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { describeFieldError } from '../../components/form/describeFieldError';
import { FormField } from '../../components/form/FormField';
import { FormSection } from '../../components/form/FormSection';
import type { DilemmaOption } from '../../domain/catalog';
import {
  createEmptyOption,
  restoreOptionSet,
  type DilemmaFormValues,
} from '../../domain/curator/dilemmaForm';
import { OPTION_COUNT_RANGE } from '../../domain/curator/fieldRules';
import { getOptionLetter, useLocale } from '../../i18n';
import { useAdapters } from '../../services/PlatformContext';
import { OptionCard } from './OptionCard';

const NO_CHOICE = '';

function CharacterChoiceField({ optionIds }: { optionIds: string[] }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { field, fieldState } = useController<DilemmaFormValues, 'characterOptionId'>({
    name: 'characterOptionId',
  });
  const label = t('curator.fields.characterOptionId');
  const options = optionIds.map((value, index) => ({
    value,
    label: getOptionLetter(index, locale),
  }));
  return (
    <FormField name={field.name} label={label} error={describeFieldError(t, fieldState.error)}>
      <ChipGroup
        label={label}
        options={[{ value: NO_CHOICE, label: t('curator.notSet') }, ...options]}
        overflow="wrap"
        value={field.value ?? NO_CHOICE}
        onChange={(optionId) => field.onChange(optionId === NO_CHOICE ? null : optionId)}
      />
    </FormField>
  );
}

interface OptionSetActionsProps {
  onAdd?: () => void;
  onRestore?: () => void;
}

/** Shows the error of the list as a whole, beside the action that resolves it. */
function OptionSetActions({ onAdd, onRestore }: OptionSetActionsProps) {
  const { t } = useTranslation();
  const { errors } = useFormState<DilemmaFormValues>({ name: 'options' });
  const error = describeFieldError(t, errors.options?.root ?? errors.options);
  return (
    <FormField name="options" error={error}>
      {onAdd && (
        <Button label={t('curator.options.add')} icon="plus" variant="secondary" onPress={onAdd} />
      )}
      {onRestore && error !== undefined && (
        <Button label={t('curator.options.restore')} variant="secondary" onPress={onRestore} />
      )}
    </FormField>
  );
}

interface OptionsSectionProps {
  /** The stored options of a dilemma with votes, whose set cannot change. Otherwise null. */
  votedOptions: DilemmaOption[] | null;
}

export function OptionsSection({ votedOptions }: OptionsSectionProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { uuid } = useAdapters();
  const { control, getValues, setValue, clearErrors } = useFormContext<DilemmaFormValues>();
  const { fields, append, remove, swap, replace } = useFieldArray({ control, name: 'options' });
  const canAdd = !votedOptions && fields.length < OPTION_COUNT_RANGE.max;
  const canRemove = !votedOptions && fields.length > OPTION_COUNT_RANGE.min;

  function addOption() {
    append(createEmptyOption(uuid.createUuid()), { shouldFocus: false });
  }

  function moveOption(index: number, targetIndex: number) {
    swap(index, targetIndex);
    const letter = getOptionLetter(targetIndex, locale);
    AccessibilityInfo.announceForAccessibility(t('curator.options.moved', { letter }));
  }

  function removeOption(index: number) {
    if (getValues('characterOptionId') === fields[index]?.optionId) {
      setValue('characterOptionId', null, { shouldDirty: true });
    }
    remove(index);
  }

  function restoreOptions(storedOptions: DilemmaOption[]) {
    if (!storedOptions.some(({ id }) => id === getValues('characterOptionId'))) {
      setValue('characterOptionId', null, { shouldDirty: true });
    }
    replace(restoreOptionSet(getValues('options'), storedOptions));
    clearErrors('options');
  }

  return (
    <FormSection
      title={t('curator.sections.options')}
      description={t(votedOptions ? 'curator.hints.votedOptions' : 'curator.hints.options')}
    >
      {fields.map(({ id }, index) => (
        <OptionCard
          key={id}
          index={index}
          isLast={index === fields.length - 1}
          onMove={(targetIndex) => moveOption(index, targetIndex)}
          onRemove={canRemove ? () => removeOption(index) : undefined}
        />
      ))}
      <OptionSetActions
        onAdd={canAdd ? addOption : undefined}
        onRestore={votedOptions ? () => restoreOptions(votedOptions) : undefined}
      />
      <CharacterChoiceField optionIds={fields.map(({ optionId }) => optionId)} />
    </FormSection>
  );
}
