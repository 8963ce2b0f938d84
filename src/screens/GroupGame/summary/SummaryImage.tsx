import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Poster } from '../../../components/poster/Poster';
import { Text } from '../../../components/Text';
import type { GroupGame } from '../../../domain/groupGame';
import { findMostSimilarPlayers, findTopOutliers } from '../../../domain/groupGameResults';
import { useLocalizeField } from '../../../i18n';
import { spacing } from '../../../theme';
import { PlayerGroup } from '../players/PlayerGroup';
import { usePlayers } from '../players/usePlayers';
import { TitleBackdrop } from '../TitleBackdrop';
import { LeaningRow } from './LeaningRow';
import { useAgreementTexts } from './useAgreementTexts';

/** Keyed by player count. With more players, the poster is inline with the title. */
const CENTERED_POSTER_WIDTHS: Partial<Record<number, number>> = { 2: 150, 3: 112, 4: 88 };
const INLINE_POSTER_WIDTH = 40;
const MAX_PLAYER_ROW_HEIGHT = 48;

/** The number of avatars that fit beside a label. The first group is shown whatever its size. */
const MAX_AVATAR_COUNT = 6;

interface HighlightRowProps {
  game: GroupGame;
  label: string;
  groups: number[][];
}

function HighlightRow({ game, label, groups }: HighlightRowProps) {
  if (groups.flat().length === 0) {
    return null;
  }
  const visibleGroups = groups.filter(
    (_group, index) => index === 0 || groups.slice(0, index + 1).flat().length <= MAX_AVATAR_COUNT,
  );
  const hiddenGroupCount = groups.length - visibleGroups.length;
  return (
    <View style={styles.highlight}>
      <Text variant="captionStrong" color="textSecondary" style={styles.highlightLabel}>
        {label}
      </Text>
      {visibleGroups.map((group) => (
        <PlayerGroup key={group.join()} game={game} playerIndexes={group} isCompact />
      ))}
      {hiddenGroupCount > 0 && <Text variant="captionStrong">{`+${hiddenGroupCount}`}</Text>}
    </View>
  );
}

/** The content of the share image. It holds no text of any dilemma, so it cannot spoil the title. */
export function SummaryImage({ game }: { game: GroupGame }) {
  const { t } = useTranslation();
  const players = usePlayers(game);
  const titleName = useLocalizeField()(game.title, 'name').text;
  const { headline, caption } = useAgreementTexts(game);
  const centeredPosterWidth = CENTERED_POSTER_WIDTHS[players.length];
  const isCentered = centeredPosterWidth !== undefined;

  return (
    <>
      <TitleBackdrop title={game.title} fadeColor="surface" />
      <View style={styles.image}>
        <Text variant="overline" color="accent" isCentered>
          {`${t('common.appName')} · ${t('groupGame.title')}`}
        </Text>
        <View style={[styles.title, !isCentered && styles.inlineTitle]}>
          <Poster title={game.title} width={centeredPosterWidth ?? INLINE_POSTER_WIDTH} />
          <Text
            variant="subheading"
            numberOfLines={2}
            isCentered={isCentered}
            style={styles.titleName}
          >
            {titleName}
          </Text>
        </View>
        <View style={styles.section}>
          <Text variant="displayItalic" isCentered>
            {headline}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {caption}
          </Text>
        </View>
        <View style={[styles.players, { maxHeight: players.length * MAX_PLAYER_ROW_HEIGHT }]}>
          {players.map((player) => (
            <LeaningRow key={player.index} game={game} player={player} size="small" />
          ))}
        </View>
        <View style={styles.section}>
          <HighlightRow
            game={game}
            label={t('groupGame.summary.similar.title')}
            groups={findMostSimilarPlayers(game).groups}
          />
          <HighlightRow
            game={game}
            label={t('groupGame.summary.outliers.title')}
            groups={[findTopOutliers(game).playerIndexes]}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  image: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 26,
  },
  title: {
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: spacing.sm,
    columnGap: spacing.md,
  },
  inlineTitle: { flexDirection: 'row' },
  titleName: { flexShrink: 1 },
  players: { flexGrow: 1, justifyContent: 'space-around' },
  section: { gap: spacing.xs },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  highlightLabel: { flex: 1 },
});
