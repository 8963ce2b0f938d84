import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store';
import { selectGame } from '../../store/groupGame';
import { GameLayout } from './GameLayout';
import { QuitGuard } from './round/QuitGuard';
import { RoundFlow } from './round/RoundFlow';
import { SetupFlow } from './setup/SetupFlow';
import { SummaryStep } from './summary/SummaryStep';

/** The whole game is one route, so the back stack never holds a player's choice. */
export function GroupGameScreen({ route: { params } }: ScreenProps<'GroupGame'>) {
  const isFocused = useIsFocused();
  const storedGame = useAppSelector(selectGame);
  const game = storedGame?.title.id === params.titleId ? storedGame : null;
  const round = game?.rounds[game.roundIndex];
  // A game that was finished before this screen mounted opens on the set-up.
  const [isGameOpen, setIsGameOpen] = useState(round !== undefined);

  if (game && round) {
    return (
      <>
        <RoundFlow key={game.roundIndex} game={game} round={round} />
        <QuitGuard />
      </>
    );
  }
  if (game && isGameOpen) {
    return <SummaryStep game={game} />;
  }
  if (isGameOpen && !isFocused) {
    // The game was discarded, and the screen is in its closing transition.
    return <GameLayout />;
  }
  return (
    <SetupFlow
      titleId={params.titleId}
      hasSummary={game !== null}
      onOpenGame={() => setIsGameOpen(true)}
    />
  );
}
