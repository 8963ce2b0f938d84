import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ContentText } from '../../../components/ContentText';
import { PosterRow } from '../../../components/poster/PosterRow';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { MIN_PLAYER_COUNT, type GroupGame } from '../../../domain/groupGame';
import { useLocalizeField } from '../../../i18n';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useIsCompactLayout } from '../../../theme';
import { useBrowseAction } from '../../shared/useBrowseAction';
import { GameLayout } from '../GameLayout';
import { usePlayers } from '../players/usePlayers';
import { TitleBackdrop } from '../TitleBackdrop';
import { DivisiveRoundsCard, OutliersCard, SimilarPlayersCard } from './HighlightCards';
import { LeaningRow } from './LeaningRow';
import { SaveAnswersSection } from './SaveAnswersSection';
import { SummaryCard } from './SummaryCard';
import { useAgreementTexts } from './useAgreementTexts';

export function SummaryStep({ game }: { game: GroupGame }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const browseAction = useBrowseAction();
  const isCompactLayout = useIsCompactLayout();
  const players = usePlayers(game);
  const titleName = useLocalizeField()(game.title, 'name');
  const { headline, caption } = useAgreementTexts(game);
  useAnnouncement(`${headline}. ${caption}`);

  const heading = (
    <>
      <ContentText value={titleName} variant="overline" />
      <Text role="heading" variant="displayItalic">
        {headline}
      </Text>
      <Text variant="label">{caption}</Text>
    </>
  );

  const footer = (
    <ButtonRow>
      <Button {...browseAction} label={t('groupGame.summary.playAgain')} variant="secondary" />
      <Button label={t('common.share')} onPress={() => navigation.navigate('ShareGroupGame')} />
    </ButtonRow>
  );

  return (
    <GameLayout backdrop={<TitleBackdrop title={game.title} />} footer={footer}>
      {isCompactLayout ? (
        heading
      ) : (
        <PosterRow title={game.title} posterWidth={56} accessory={false}>
          {heading}
        </PosterRow>
      )}
      <SimilarPlayersCard game={game} />
      {players.length > MIN_PLAYER_COUNT && <OutliersCard game={game} />}
      <SummaryCard icon="compass-outline" title={t('groupGame.summary.leanings')}>
        {players.map((player) => (
          <LeaningRow key={player.index} game={game} player={player} />
        ))}
      </SummaryCard>
      <DivisiveRoundsCard game={game} />
      <SaveAnswersSection game={game} />
    </GameLayout>
  );
}
