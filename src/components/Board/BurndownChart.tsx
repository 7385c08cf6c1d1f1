import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { CycleProgress, CycleResponse } from '../../api/generated';
import { colors, MAX_FONT_SCALE, radius, typography } from '../../config/theme';
import { countDaysBetween } from '../../utils/dateRanges';
import { formatShortDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

// In the units of the view box, which scales to the card's width.
const BASE_WIDTH = 326;
const HEIGHT = 196;
const PLOT = { rightMargin: 4, top: 10, bottom: 170 };
const AXIS_DIGIT_WIDTH = 8;
const AXIS_PADDING = 12;
const GRID_INTERVAL_COUNT = 4;
const TOOLTIP = { width: 66, height: 24, distance: 40 };
const MIN_LABEL_DISTANCE = 64;
const AXIS_TEXT = {
  fontFamily: 'System',
  fontSize: typography.micro.fontSize,
  fontWeight: typography.micro.fontWeight,
  fill: colors.textMuted,
};

interface BurndownChartProps {
  cycle: CycleResponse;
  progress: CycleProgress;
  today: string;
}

export default function BurndownChart({ cycle, progress, today }: BurndownChartProps): ReactNode {
  const { totalPoints, remainingPoints, burndown } = progress;
  // SVG text ignores the font scale, but a narrower view box enlarges it.
  const width = BASE_WIDTH / Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const plotRight = width - PLOT.rightMargin;
  const lastDayIndex = Math.max(countDaysBetween(cycle.startDate, cycle.endDate), 1);
  const gridStep = getGridStep(totalPoints);
  const axisMaximum = gridStep * GRID_INTERVAL_COUNT;
  const plotLeft = axisMaximum.toLocaleString().length * AXIS_DIGIT_WIDTH + AXIS_PADDING;
  const getX = (dayIndex: number): number =>
    plotLeft + ((plotRight - plotLeft) * dayIndex) / lastDayIndex;
  const getY = (points: number): number =>
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * points) / axisMaximum;
  const linePath = `M${plotLeft} ${getY(totalPoints)}${burndown.map((day, index) => `L${getX(index)} ${getY(day.remainingPoints)}`).join('')}`;
  const latest = { x: getX(Math.max(burndown.length - 1, 0)), y: getY(remainingPoints) };
  const tooltipX = Math.min(
    Math.max(latest.x, plotLeft + TOOLTIP.width / 2),
    width - TOOLTIP.width / 2,
  );
  const tooltipY =
    latest.y > TOOLTIP.distance + TOOLTIP.height
      ? latest.y - TOOLTIP.distance
      : latest.y + TOOLTIP.distance;
  const hasTodayLabel =
    burndown.at(-1)?.date === today &&
    Math.min(latest.x - plotLeft, plotRight - latest.x) > MIN_LABEL_DISTANCE;

  return (
    <View
      accessible
      role="img"
      aria-label={`Burndown: ${remainingPoints} of ${formatCount(totalPoints, 'point')} remaining`}
      style={{ aspectRatio: width / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${HEIGHT}`}>
        {Array.from({ length: GRID_INTERVAL_COUNT + 1 }, (_value, index) => index * gridStep).map(
          (points) => (
            <G key={points}>
              <Line
                x1={plotLeft}
                x2={plotRight}
                y1={getY(points)}
                y2={getY(points)}
                stroke={colors.border}
              />
              <SvgText {...AXIS_TEXT} x={plotLeft - 8} y={getY(points) + 4} textAnchor="end">
                {points.toLocaleString()}
              </SvgText>
            </G>
          ),
        )}
        <SvgText {...AXIS_TEXT} x={plotLeft} y={HEIGHT - 6}>
          {formatShortDate(cycle.startDate)}
        </SvgText>
        <SvgText {...AXIS_TEXT} x={plotRight} y={HEIGHT - 6} textAnchor="end">
          {formatShortDate(cycle.endDate)}
        </SvgText>
        {hasTodayLabel && (
          <SvgText
            {...AXIS_TEXT}
            x={latest.x}
            y={HEIGHT - 6}
            textAnchor="middle"
            fill={colors.textPrimary}
          >
            Today
          </SvgText>
        )}
        <Path
          d={`${linePath}V${PLOT.bottom}H${plotLeft}Z`}
          fill={colors.accent}
          fillOpacity={0.12}
        />
        <Line
          x1={plotLeft}
          y1={getY(totalPoints)}
          x2={plotRight}
          y2={PLOT.bottom}
          stroke={colors.textMuted}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Line
          x1={latest.x}
          x2={latest.x}
          y1={Math.min(tooltipY, latest.y)}
          y2={PLOT.bottom}
          stroke={colors.chartMuted}
        />
        <Circle cx={latest.x} cy={latest.y} r={4} fill={colors.accent} />
        <Rect
          x={tooltipX - TOOLTIP.width / 2}
          y={tooltipY - TOOLTIP.height / 2}
          width={TOOLTIP.width}
          height={TOOLTIP.height}
          rx={radius.sm}
          fill={colors.buttonLight}
        />
        <SvgText
          {...AXIS_TEXT}
          x={tooltipX}
          y={tooltipY + 4}
          textAnchor="middle"
          fontSize={12}
          fontWeight="600"
          fill={colors.textInverse}
        >{`${remainingPoints.toLocaleString()} left`}</SvgText>
      </Svg>
    </View>
  );
}

function getGridStep(totalPoints: number): number {
  const step = Math.ceil(totalPoints / GRID_INTERVAL_COUNT);
  const multiple = step > 100 ? 50 : 5;
  return step > 5 ? Math.ceil(step / multiple) * multiple : step;
}
