import type { TFunction } from 'i18next';

import { getArchetype, UNLOCK_ANSWER_COUNT } from '../../domain/archetypes';
import type { Profile } from '../../domain/profile';

/** Returns the archetype's name, or a placeholder while the profile has too few answers. */
export function getProfileName(t: TFunction, { scores, answerCount }: Profile): string {
  return answerCount < UNLOCK_ANSWER_COUNT
    ? t('profile.forming')
    : t(`profile.archetypes.${getArchetype(scores)}`);
}
