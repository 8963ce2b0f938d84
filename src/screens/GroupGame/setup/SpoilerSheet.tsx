import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { Dilemma, TitleType } from '../../../domain/catalog';
import { filterDilemmasBySeason, listSeasonNumbers } from '../../../domain/groupGame';
import { DoubleTapGuard } from '../DoubleTapGuard';

interface SpoilerSheetProps {
  titleType: TitleType;
  dilemmas: Dilemma[];
  /** Receives the dilemmas that the confirmation covers. */
  onConfirm: (dilemmas: Dilemma[]) => void;
  onClose: () => void;
}

/** The confirmation applies to one game. It neither reads nor writes the owner's confirmations. */
export function SpoilerSheet({ titleType, dilemmas, onConfirm, onClose }: SpoilerSheetProps) {
  const { t } = useTranslation();
  const seasonNumbers = listSeasonNumbers(dilemmas);
  const [selectedNumber, setSelectedNumber] = useState<number>();
  const maxSeasonNumber =
    seasonNumbers.find((number) => number === selectedNumber) ?? seasonNumbers[0] ?? null;
  const coveredDilemmas = filterDilemmasBySeason(dilemmas, maxSeasonNumber);

  return (
    <Sheet title={t('groupGame.spoilers.title')} onClose={onClose}>
      {seasonNumbers.length > 1 ? (
        <>
          <Text color="textSecondary">{t('groupGame.spoilers.seasons')}</Text>
          <ChipGroup
            label={t('groupGame.spoilers.seasonLabel')}
            overflow="wrap"
            options={seasonNumbers.map((number) => ({
              value: number,
              label: t('dilemma.season', { number }),
            }))}
            value={maxSeasonNumber}
            onChange={setSelectedNumber}
          />
          <Text variant="labelStrong">
            {t('groupGame.spoilers.dilemmaCount', { count: coveredDilemmas.length })}
          </Text>
        </>
      ) : (
        <Text color="textSecondary">
          {maxSeasonNumber === null
            ? t(`groupGame.spoilers.${titleType}`)
            : t('groupGame.spoilers.season', { number: maxSeasonNumber })}
        </Text>
      )}
      <DoubleTapGuard>
        <Button
          label={t('groupGame.spoilers.confirm')}
          onPress={() => onConfirm(coveredDilemmas)}
        />
        <Button label={t('dilemma.spoilerCover.leave')} variant="secondary" onPress={onClose} />
      </DoubleTapGuard>
    </Sheet>
  );
}
