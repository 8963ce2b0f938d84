import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { CountedAnswer } from '../../store';
import { StatsPanel } from '../shared/StatsPanel';
import { useDilemmaHeading } from '../shared/useDilemmaHeading';

interface BreakdownSheetProps {
  answer: CountedAnswer;
  onClose: () => void;
}

export function BreakdownSheet({ answer: { dilemma, option }, onClose }: BreakdownSheetProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const heading = useDilemmaHeading(dilemma);

  function openDilemma() {
    navigation.navigate('Dilemma', { dilemmaId: dilemma.id });
  }

  return (
    <Sheet title={heading.text} onClose={onClose} isFullHeight>
      <StatsPanel dilemma={dilemma} chosenOptionId={option.id} />
      <Button label={t('stats.browser.openDilemma')} variant="secondary" onPress={openDilemma} />
    </Sheet>
  );
}
