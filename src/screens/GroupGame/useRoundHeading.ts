import { useTranslation } from 'react-i18next';

import type { GroupGame, Round } from '../../domain/groupGame';
import type { LocalizedText } from '../../domain/localizedText';
import { resolveHeading, useLocalizeField } from '../../i18n';

/** Returns the dilemma's heading or, when it has none, its number within the game. */
export function useRoundHeading(game: GroupGame, round: Round): LocalizedText {
  const { t } = useTranslation();
  const heading = useLocalizeField()(round.dilemma, 'heading');
  return resolveHeading(t, heading, game.rounds.indexOf(round));
}
