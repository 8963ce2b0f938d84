import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AXIS_POLES, getPole, type Axis, type Pole } from '../../domain/axes';
import { roundScore } from '../../domain/profile';
import { formatScore } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AxisTrack } from './AxisTrack';
import { getPoleNames } from './getPoleNames';

/** The window width that the three labels of one line need at the default text size. */
const MIN_WINDOW_WIDTH = 300;

function useMaxLabelScale(): number {
  return Math.max(1, useWindowDimensions().width / MIN_WINDOW_WIDTH);
}

function PoleLabel({ pole, isActive }: { pole: Pole; isActive: boolean }) {
  const { t } = useTranslation();
  const maxLabelScale = useMaxLabelScale();
  return (
    <Text
      variant={isActive ? 'labelStrong' : 'label'}
      color={isActive ? pole : 'textSecondary'}
      maxFontSizeMultiplier={maxLabelScale}
    >
      {t(`common.poles.${pole}`)}
    </Text>
  );
}

interface AxisBarProps {
  axis: Axis;
  score: number;
  onPress?: () => void;
  /** Pass false for a bar that is captured as an image. */
  isAnimated?: boolean;
  /** Holds the fill at the centre, from which it later grows. */
  isCollapsed?: boolean;
}

export function AxisBar({ axis, score, onPress, isAnimated = true, isCollapsed }: AxisBarProps) {
  const { t } = useTranslation();
  const maxLabelScale = useMaxLabelScale();
  const roundedScore = roundScore(score);
  const label = t('profile.axisScore', { ...getPoleNames(t, axis), score: formatScore(score) });
  const content = (
    <>
      <View style={styles.labels}>
        <PoleLabel pole={AXIS_POLES[axis].negative} isActive={roundedScore < 0} />
        <Text
          variant="labelStrong"
          maxFontSizeMultiplier={maxLabelScale}
          isCentered
          style={StyleSheet.absoluteFill}
        >
          {formatScore(score)}
        </Text>
        <PoleLabel pole={AXIS_POLES[axis].positive} isActive={roundedScore > 0} />
      </View>
      <AxisTrack
        score={isCollapsed ? 0 : roundedScore}
        color={roundedScore === 0 ? 'outline' : getPole(axis, score)}
        isAnimated={isAnimated}
      />
    </>
  );
  return onPress ? (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.bar}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
