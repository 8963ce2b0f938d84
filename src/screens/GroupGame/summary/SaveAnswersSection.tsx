import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { GroupGame } from '../../../domain/groupGame';
import { usePlayers } from '../players/usePlayers';
import { SaveAnswersSheet } from './SaveAnswersSheet';

export function SaveAnswersSection({ game }: { game: GroupGame }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savedPlayer = usePlayers(game).find(({ index }) => index === game.savedPlayerIndex);

  if (savedPlayer) {
    return (
      <Banner
        icon="check-circle-outline"
        iconColor="accent"
        message={t('groupGame.save.done', { name: savedPlayer.name })}
      />
    );
  }
  return (
    <>
      <ListGroup>
        <ListRow
          icon="account-check-outline"
          label={t('groupGame.save.action')}
          description={t('groupGame.save.description')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && <SaveAnswersSheet game={game} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
