import { useEffect, useState } from 'react';

import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useAdapters } from '../../../services/PlatformContext';
import { useAppDispatch } from '../../../store';
import { completeRound } from '../../../store/groupGame';
import { usePlayers } from '../players/usePlayers';
import { ChoiceStep } from './ChoiceStep';
import { HandoverStep } from './HandoverStep';
import { ReadyStep } from './ReadyStep';
import { RevealStep } from './RevealStep';
import { SceneStep } from './SceneStep';
import type { RoundProps } from './types';

/**
 * Only confirmed choices are stored. The steps that show a selection or a choice are opened by
 * local state, so a resumed game always starts on a step that shows neither.
 */
export function RoundFlow(props: RoundProps) {
  const { game, round } = props;
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { haptics, lifecycle } = useAdapters();
  const player = usePlayers(game)[round.optionIds.length];
  const [isSceneRead, setIsSceneRead] = useState(round.optionIds.length > 0);
  const [choosingPlayerIndex, setChoosingPlayerIndex] = useState<number | null>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  // After any of these events, another player may be holding the phone.
  useEffect(() => {
    const closeChoiceStep = () => setChoosingPlayerIndex(null);
    const unsubscribeCallbacks = [
      navigation.addListener('blur', closeChoiceStep),
      navigation.addListener('beforeRemove', closeChoiceStep),
      lifecycle.subscribeToForeground(closeChoiceStep),
    ];
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }, [navigation, lifecycle]);

  function revealChoices() {
    haptics.playConfirmation();
    setIsRevealed(true);
  }

  if (!isSceneRead) {
    return <SceneStep {...props} onContinue={() => setIsSceneRead(true)} />;
  }
  if (player?.index === choosingPlayerIndex) {
    return <ChoiceStep {...props} player={player} />;
  }
  if (player) {
    return (
      <HandoverStep
        {...props}
        player={player}
        onContinue={() => setChoosingPlayerIndex(player.index)}
      />
    );
  }
  if (!isRevealed) {
    return <ReadyStep {...props} onContinue={revealChoices} />;
  }
  return <RevealStep {...props} onContinue={() => dispatch(completeRound(game.roundIndex))} />;
}
