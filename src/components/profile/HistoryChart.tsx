import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AXIS_POLES, getPole, type Axis } from '../../domain/axes';
import { MAX_SCORE } from '../../domain/profile';
import { formatScore } from '../../i18n';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { clampIndex, findNearestIndex, getX, getY, PLOT_HEIGHT, PLOT_INSET } from './chartGeometry';
import { HistorySeries } from './HistorySeries';

const MARKER_SIZE = 14;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HistoryChartProps {
  axis: Axis;
  scores: readonly number[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  startLabel: string;
  endLabel: string;
  /** The chart in words, for screen readers. */
  summary: string;
  /** The selected point in words, for screen readers. */
  selectionLabel: string;
}

export function HistoryChart(props: HistoryChartProps) {
  const { axis, scores, selectedIndex, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const selectedScore = scores[selectedIndex] ?? 0;
  const selectedX = getX(selectedIndex, scores.length, width);

  function selectNearestPoint({ x }: { x: number }) {
    onSelect(findNearestIndex(x, scores.length, width));
  }

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clampIndex(selectedIndex + step, scores.length));
  }

  // The pan starts on horizontal movement only, so a vertical drag still scrolls the screen.
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-6, 6]).runOnJS(true).onUpdate(selectNearestPoint),
    Gesture.Tap().maxDistance(10).runOnJS(true).onEnd(selectNearestPoint),
  );

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.scoreLabels}>
        {[MAX_SCORE, 0, -MAX_SCORE].map((score) => (
          <Text key={score} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {formatScore(score)}
          </Text>
        ))}
      </View>
      <View style={styles.column}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            // VoiceOver has no trait for role="slider".
            accessibilityRole="adjustable"
            aria-label={props.summary}
            aria-valuemin={1}
            aria-valuemax={scores.length}
            aria-valuenow={selectedIndex + 1}
            aria-valuetext={props.selectionLabel}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={selectAdjacentPoint}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            <View style={styles.poleLabels}>
              {[AXIS_POLES[axis].positive, AXIS_POLES[axis].negative].map((pole) => (
                <Text key={pole} variant="caption" color={pole}>
                  {t(`common.poles.${pole}`)}
                </Text>
              ))}
            </View>
            {width > 0 && (
              <>
                <HistorySeries axis={axis} scores={scores} width={width} />
                <View style={[styles.cursor, { left: selectedX }]} />
                <View
                  style={[
                    styles.marker,
                    {
                      left: selectedX,
                      top: getY(selectedScore),
                      backgroundColor: colors[getPole(axis, selectedScore)],
                    },
                  ]}
                />
              </>
            )}
          </View>
        </GestureDetector>
        <View aria-hidden style={styles.dateLabels}>
          <Text variant="caption" color="textSecondary">
            {props.startLabel}
          </Text>
          <Text variant="caption" color="textSecondary">
            {props.endLabel}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', gap: spacing.sm },
  scoreLabels: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  column: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  poleLabels: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.md,
    left: spacing.xl,
    justifyContent: 'space-between',
  },
  cursor: {
    position: 'absolute',
    top: PLOT_INSET,
    bottom: PLOT_INSET,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.border,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
  },
  dateLabels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
