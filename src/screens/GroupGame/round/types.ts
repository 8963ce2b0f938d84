import type { GroupGame, Round } from '../../../domain/groupGame';

export interface RoundProps {
  game: GroupGame;
  round: Round;
}

export interface RoundStepProps extends RoundProps {
  onContinue: () => void;
}
