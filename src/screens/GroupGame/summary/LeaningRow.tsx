import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Emblem } from '../../../components/profile/Emblem';
import { Text } from '../../../components/Text';
import type { GroupGame } from '../../../domain/groupGame';
import { calculatePlayerScores, listStrongestLeanings } from '../../../domain/groupGameResults';
import { spacing, useIsCompactLayout } from '../../../theme';
import { PlayerAvatar } from '../players/PlayerAvatar';
import type { Player } from '../players/usePlayers';

/** `small` has a fixed height, so that eight rows fit the share image. */
const LAYOUTS = {
  regular: { nameVariant: 'bodyStrong', nameLineCount: 3, leaningVariant: 'label', emblemSize: 40 },
  small: {
    nameVariant: 'labelStrong',
    nameLineCount: 1,
    leaningVariant: 'caption',
    emblemSize: 32,
  },
} as const;

interface LeaningRowProps {
  game: GroupGame;
  player: Player;
  size?: keyof typeof LAYOUTS;
}

export function LeaningRow({ game, player, size = 'regular' }: LeaningRowProps) {
  const { t } = useTranslation();
  const { nameVariant, nameLineCount, leaningVariant, emblemSize } = LAYOUTS[size];
  const isCompact = useIsCompactLayout() && size === 'regular';
  const scores = calculatePlayerScores(game, player.index);
  const poles = listStrongestLeanings(scores);

  return (
    <View accessible style={styles.row}>
      <PlayerAvatar playerIndex={player.index} size={size} />
      <View style={styles.text}>
        <Text variant={nameVariant} numberOfLines={nameLineCount}>
          {player.name}
        </Text>
        <Text variant={leaningVariant} color="textSecondary">
          {poles.length === 0 && t('groupGame.summary.noLeaning')}
          {poles.map((pole, index) => (
            <Fragment key={pole}>
              {index > 0 && ', '}
              <Text variant={leaningVariant} color={pole}>
                {t(`common.poles.${pole}`)}
              </Text>
            </Fragment>
          ))}
        </Text>
      </View>
      {!isCompact && <Emblem scores={scores} size={emblemSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
