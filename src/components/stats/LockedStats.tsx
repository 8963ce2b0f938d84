import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { UNLOCK_VOTE_COUNT } from '../../domain/statsGroups';
import { spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const DOTS_PER_ROW = UNLOCK_VOTE_COUNT / 2;
const DOT_SPACING = 12;
const GRID_WIDTH = DOTS_PER_ROW * DOT_SPACING - 4;
const GRID_HEIGHT = 2 * DOT_SPACING - 4;

/** One circle of radius 4 for each vote up to the threshold. */
const DOT_PATHS = Array.from({ length: UNLOCK_VOTE_COUNT }, (_, index) => {
  const x = (index % DOTS_PER_ROW) * DOT_SPACING;
  const y = Math.floor(index / DOTS_PER_ROW) * DOT_SPACING + 4;
  return `M${x} ${y}a4 4 0 1 0 8 0a4 4 0 1 0 -8 0`;
});

export function LockedStats({ total }: { total: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.row}>
        <Icon name="lock-outline" size={20} color="textSecondary" />
        <Text variant="labelStrong" style={styles.text}>
          {t('stats.locked', { threshold: UNLOCK_VOTE_COUNT, total })}
        </Text>
      </View>
      <View aria-hidden style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
          <Path d={DOT_PATHS.slice(total).join('')} fill={colors.border} />
          {total > 0 && <Path d={DOT_PATHS.slice(0, total).join('')} fill={colors.accent} />}
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  grid: { aspectRatio: GRID_WIDTH / GRID_HEIGHT },
});
