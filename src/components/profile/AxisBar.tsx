import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AXIS_POLES, getPole, type Axis, type Pole } from '../../domain/axes';
import { roundScore } from '../../domain/profile';
import { formatScore } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AxisTrack } from './AxisTrack';
import { getPoleNames } from './getPoleNames';

/** Three labels share one line, which a larger multiplier would overflow. */
const MAX_LABEL_SCALE = 1.3;

function PoleLabel({ pole, isActive }: { pole: Pole; isActive: boolean }) {
  const { t } = useTranslation();
  return (
    <Text
      variant={isActive ? 'labelStrong' : 'label'}
      color={isActive ? pole : 'textSecondary'}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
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
}

export function AxisBar({ axis, score, onPress, isAnimated = true }: AxisBarProps) {
  const { t } = useTranslation();
  const roundedScore = roundScore(score);
  const label = t('profile.axisScore', { ...getPoleNames(t, axis), score: formatScore(score) });
  const content = (
    <>
      <View style={styles.labels}>
        <PoleLabel pole={AXIS_POLES[axis].negative} isActive={roundedScore < 0} />
        <Text
          variant="labelStrong"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          isCentered
          style={StyleSheet.absoluteFill}
        >
          {formatScore(score)}
        </Text>
        <PoleLabel pole={AXIS_POLES[axis].positive} isActive={roundedScore > 0} />
      </View>
      <AxisTrack
        score={roundedScore}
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
