import { useTranslation } from 'react-i18next';

import type { Dilemma } from '../../domain/catalog';
import type { LocalizedText } from '../../domain/localizedText';
import { resolveHeading, useLocalizeField } from '../../i18n';
import { selectTitleDilemmas, useAppSelector } from '../../store';

/** Returns the dilemma's heading or, when it has none, its number within the title. */
export function useDilemmaHeading(dilemma: Dilemma): LocalizedText {
  const { t } = useTranslation();
  const heading = useLocalizeField()(dilemma, 'heading');
  const index = useAppSelector((state) =>
    selectTitleDilemmas(state, dilemma.titleId).findIndex(({ id }) => id === dilemma.id),
  );
  return resolveHeading(t, heading, index);
}
