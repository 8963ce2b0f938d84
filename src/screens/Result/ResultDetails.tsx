import { Card } from '../../components/Card';
import { DiscussionCard } from '../../components/dilemma/DiscussionCard';
import { useIsFirstRenderCommitted } from '../../components/useIsFirstRenderCommitted';
import type { Dilemma } from '../../domain/catalog';
import { StatsPanel } from '../shared/StatsPanel';
import { OutcomeCard } from './OutcomeCard';

interface ResultDetailsProps {
  dilemma: Dilemma;
  chosenOptionId: string;
}

/** The cards under the choice. They mount during the screen's transition, so as not to delay it. */
export function ResultDetails({ dilemma, chosenOptionId }: ResultDetailsProps) {
  if (!useIsFirstRenderCommitted()) {
    return null;
  }
  return (
    <>
      <Card>
        <StatsPanel dilemma={dilemma} chosenOptionId={chosenOptionId} />
      </Card>
      <OutcomeCard dilemma={dilemma} chosenOptionId={chosenOptionId} />
      <DiscussionCard dilemma={dilemma} />
    </>
  );
}
