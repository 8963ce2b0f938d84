import { useTranslation } from 'react-i18next';

import { listDisplayNames, type GroupGame } from '../../../domain/groupGame';

export interface Player {
  index: number;
  name: string;
}

export function usePlayers({ playerNames }: GroupGame): Player[] {
  const { t } = useTranslation();
  const names = listDisplayNames(playerNames, (number) => t('groupGame.defaultName', { number }));
  return names.map((name, index) => ({ index, name }));
}
