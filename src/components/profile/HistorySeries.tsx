import { memo, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Line, Path } from 'react-native-svg';

import { AXIS_POLES, getPole, type Axis } from '../../domain/axes';
import { MAX_SCORE } from '../../domain/profile';
import { useTheme } from '../../theme';
import { getX, getY, PLOT_HEIGHT } from './chartGeometry';

/** Markers that are closer together than this would merge, so only the line is drawn. */
const MIN_MARKER_SPACING = 7;

interface HistorySeriesProps {
  axis: Axis;
  scores: readonly number[];
  width: number;
}

/** The static layer of the chart, memoised so that dragging does not rebuild the path. */
export const HistorySeries = memo(function HistorySeries({
  axis,
  scores,
  width,
}: HistorySeriesProps) {
  const { colors } = useTheme();
  const clipId = useId();
  const points = scores.map((score, index) => ({
    x: getX(index, scores.length, width),
    y: getY(score),
    pole: getPole(axis, score),
  }));
  const line = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const area = `${line}V${getY(0)}H${getX(0, scores.length, width)}Z`;
  const halves = [
    { pole: AXIS_POLES[axis].positive, y: 0 },
    { pole: AXIS_POLES[axis].negative, y: getY(0) },
  ];
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        {halves.map(({ pole, y }) => (
          <ClipPath key={pole} id={clipId + pole}>
            <Path d={`M0 ${y}h${width}v${PLOT_HEIGHT / 2}H0z`} />
          </ClipPath>
        ))}
      </Defs>
      {[MAX_SCORE, -MAX_SCORE].map((score) => (
        <Line key={score} x2={width} y1={getY(score)} y2={getY(score)} stroke={colors.border} />
      ))}
      <Line x2={width} y1={getY(0)} y2={getY(0)} stroke={colors.outline} strokeDasharray="3 4" />
      {halves.map(({ pole }) => (
        <G key={pole} clipPath={`url(#${clipId + pole})`}>
          <Path d={area} fill={colors[pole]} fillOpacity={0.18} />
          <Path d={line} fill="none" stroke={colors[pole]} strokeWidth={2} strokeLinejoin="round" />
        </G>
      ))}
      {width / scores.length >= MIN_MARKER_SPACING &&
        points.map(({ x, y, pole }, index) => (
          <Circle key={index} cx={x} cy={y} r={2.5} fill={colors[pole]} />
        ))}
    </Svg>
  );
});
