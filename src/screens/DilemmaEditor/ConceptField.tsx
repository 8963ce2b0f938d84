import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeFieldError } from '../../components/form/describeFieldError';
import { FormField } from '../../components/form/FormField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { DilemmaFormValues } from '../../domain/curator/dilemmaForm';
import { useLocalizeField } from '../../i18n';
import { selectConcept, useAppSelector } from '../../store';
import { ConceptSheet } from './ConceptSheet';

export function ConceptField() {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController<DilemmaFormValues, 'conceptId'>({
    name: 'conceptId',
  });
  const concept = useAppSelector((state) => selectConcept(state, field.value));

  function selectConceptId(conceptId: string | null) {
    field.onChange(conceptId);
    setIsOpen(false);
  }

  return (
    <FormField name={field.name} error={describeFieldError(t, fieldState.error)}>
      <ListGroup>
        <ListRow
          icon="lightbulb-outline"
          label={t('curator.fields.conceptId')}
          description={concept ? localizeField(concept, 'name').text : t('curator.notSet')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <ConceptSheet
          selectedValue={field.value}
          onSelect={selectConceptId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FormField>
  );
}
