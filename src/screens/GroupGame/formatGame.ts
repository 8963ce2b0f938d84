import type { TFunction } from 'i18next';

import type { GroupGame } from '../../domain/groupGame';

export function formatRoundProgress(t: TFunction, { roundIndex, rounds }: GroupGame): string {
  return t('groupGame.progress', { number: roundIndex + 1, total: rounds.length });
}

export function formatGameStatus(t: TFunction, game: GroupGame): string {
  const playerCount = t('groupGame.playerCount', { count: game.playerNames.length });
  return `${formatRoundProgress(t, game)} · ${playerCount}`;
}
