import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G } from 'react-native-svg';

import { getPole, type Axis, type AxisValues } from '../../domain/axes';
import { MAX_SCORE } from '../../domain/profile';
import { blendColors, darkColors } from '../../theme';

const CENTERS = {
  pragIdeal: { cx: 48, cy: 37 },
  indColl: { cx: 36, cy: 62 },
  truthMercy: { cx: 64, cy: 61 },
};
const MIN_RADIUS = 17;
const MAX_RADIUS = 36;

function createDisc(axis: Axis, scores: AxisValues) {
  // The square root makes a disc's area, and not its radius, follow the score.
  const growth = Math.sqrt(Math.abs(scores[axis]) / MAX_SCORE);
  return {
    shape: { ...CENTERS[axis], r: MIN_RADIUS + (MAX_RADIUS - MIN_RADIUS) * growth },
    // The light theme's pole colors are tuned for text and are too dark to blend.
    color: darkColors[getPole(axis, scores[axis])],
  };
}

/** Three overlapping discs in the poles' colors, sized by the scores. */
export function Emblem({ scores, size }: { scores: AxisValues; size: number }) {
  const topClipId = useId();
  const leftClipId = useId();
  const top = createDisc('pragIdeal', scores);
  const left = createDisc('indColl', scores);
  const right = createDisc('truthMercy', scores);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <ClipPath id={topClipId}>
            <Circle {...top.shape} />
          </ClipPath>
          <ClipPath id={leftClipId}>
            <Circle {...left.shape} />
          </ClipPath>
        </Defs>
        <G opacity={0.92}>
          <Circle {...top.shape} fill={top.color} />
          <Circle {...left.shape} fill={left.color} />
          <Circle {...right.shape} fill={right.color} />
          <G clipPath={`url(#${leftClipId})`}>
            <Circle {...right.shape} fill={blendColors(left.color, right.color)} />
          </G>
          <G clipPath={`url(#${topClipId})`}>
            <Circle {...left.shape} fill={blendColors(top.color, left.color)} />
            <Circle {...right.shape} fill={blendColors(top.color, right.color)} />
            <G clipPath={`url(#${leftClipId})`}>
              <Circle {...right.shape} fill={blendColors(top.color, left.color, right.color)} />
            </G>
          </G>
        </G>
      </Svg>
    </View>
  );
}
