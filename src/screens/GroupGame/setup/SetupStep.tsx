import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ContentText } from '../../../components/ContentText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PosterRow } from '../../../components/poster/PosterRow';
import { Text } from '../../../components/Text';
import type { Dilemma, Title } from '../../../domain/catalog';
import { listSeasonNumbers, MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '../../../domain/groupGame';
import { useLocalizeField } from '../../../i18n';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useAppDispatch, useAppSelector } from '../../../store';
import { selectPlayerNames, setPlayerNames, startGame } from '../../../store/groupGame';
import { spacing } from '../../../theme';
import { GameLayout } from '../GameLayout';
import { TitleBackdrop } from '../TitleBackdrop';
import { PlayerFields, type PlayerFormValues } from './PlayerFields';
import { SpoilerSheet } from './SpoilerSheet';

interface SetupStepProps {
  title: Title;
  dilemmas: Dilemma[];
  hasSummary: boolean;
  onOpenGame: () => void;
}

export function SetupStep({ title, dilemmas, hasSummary, onOpenGame }: SetupStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const titleName = useLocalizeField()(title, 'name');
  const [isSpoilerSheetOpen, setIsSpoilerSheetOpen] = useState(false);
  const playerNames = useAppSelector(selectPlayerNames);
  const { control, getValues, setFocus } = useForm<PlayerFormValues>({
    defaultValues: { players: playerNames.map((name) => ({ name })) },
  });

  const saveNames = useCallback(() => {
    dispatch(setPlayerNames(getValues('players').map(({ name }) => name)));
  }, [dispatch, getValues]);
  useEffect(() => navigation.addListener('beforeRemove', saveNames), [navigation, saveNames]);

  function openGame() {
    saveNames();
    onOpenGame();
  }

  function openNewGame(gameDilemmas: Dilemma[]) {
    openGame();
    dispatch(startGame({ title, dilemmas: gameDilemmas }));
  }

  function submitPlayers() {
    Keyboard.dismiss();
    if (dilemmas.some(({ spoiler }) => spoiler) || listSeasonNumbers(dilemmas).length > 1) {
      setIsSpoilerSheetOpen(true);
    } else {
      openNewGame(dilemmas);
    }
  }

  return (
    <>
      <GameLayout
        backdrop={<TitleBackdrop title={title} />}
        footer={<Button label={t('groupGame.setup.start')} onPress={submitPlayers} />}
      >
        <PosterRow title={title} posterWidth={60} accessory={false}>
          <ContentText value={titleName} variant="subheading" />
          <Text variant="label">{t('groupGame.setup.rules')}</Text>
        </PosterRow>
        {hasSummary && (
          <ListGroup>
            <ListRow icon="history" label={t('groupGame.setup.lastSummary')} onPress={openGame} />
          </ListGroup>
        )}
        <View style={styles.heading}>
          <Text role="heading" variant="display">
            {t('groupGame.setup.heading')}
          </Text>
          <Text variant="label" color="textSecondary">
            {t('groupGame.setup.hint', { min: MIN_PLAYER_COUNT, max: MAX_PLAYER_COUNT })}
          </Text>
        </View>
        <PlayerFields control={control} setFocus={setFocus} />
      </GameLayout>
      {isSpoilerSheetOpen && (
        <SpoilerSheet
          titleType={title.type}
          dilemmas={dilemmas}
          onConfirm={openNewGame}
          onClose={() => setIsSpoilerSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, marginTop: spacing.sm } });
