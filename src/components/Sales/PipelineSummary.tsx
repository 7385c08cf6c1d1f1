import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import LabeledValue from './LabeledValue';
import { summaryStyles } from './styles/summaryStyles';
import type { DealPipeline } from '../../api/generated';
import { colors, layout, radius, spacing } from '../../config/theme';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { calculateFraction } from '../../utils/money';
import { DEAL_STAGE_BADGES, formatWinRate, OPEN_DEAL_STAGES } from '../../utils/salesLabels';
import AppText from '../Common/AppText';

// On a shorter screen, or with large text, the columns need the room more than the bars do.
const MIN_HEIGHT_FOR_STAGES = 660;
const MIN_STAGE_SHARE = 0.3;

interface PipelineSummaryProps {
  pipeline: DealPipeline;
  visibleColumnIndex: number;
}

export default function PipelineSummary({
  pipeline,
  visibleColumnIndex,
}: PipelineSummaryProps): ReactNode {
  const formatAmount = useFormatMoney();
  const { height, fontScale } = useWindowDimensions();
  const openColumns = pipeline.columns.filter(({ stage }) => OPEN_DEAL_STAGES.includes(stage));
  return (
    <View style={summaryStyles.summary}>
      <View style={layout.spreadRow}>
        <LabeledValue
          label="Open pipeline"
          value={formatAmount(pipeline.openValue)}
          isLarge
          style={layout.fill}
        />
        <LabeledValue
          label={`Win rate, Q${pipeline.quarter}`}
          value={formatWinRate(pipeline.winRate)}
          align="right"
          isLarge
        />
      </View>
      {height / fontScale >= MIN_HEIGHT_FOR_STAGES && (
        <View style={styles.stages}>
          {openColumns.map(({ stage, value }, index) => {
            const isVisible = index === visibleColumnIndex;
            const weight = isVisible ? 'semibold' : 'regular';
            const share = Math.max(calculateFraction(value, pipeline.openValue), MIN_STAGE_SHARE);
            return (
              <View key={stage} accessible style={[styles.stage, { flex: share * 100 }]}>
                <View style={[styles.bar, isVisible && styles.visibleBar]} />
                <AppText
                  variant="caption"
                  weight={weight}
                  color={isVisible ? 'accentText' : 'textMuted'}
                  numberOfLines={1}
                >
                  {DEAL_STAGE_BADGES[stage].label}
                </AppText>
                <AppText variant="label" weight={weight} numberOfLines={1} adjustsFontSizeToFit>
                  {formatAmount(value)}
                </AppText>
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: spacing.xs },
  stage: { minWidth: '22%' },
  bar: {
    height: 6,
    marginBottom: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.chartMuted,
  },
  visibleBar: { backgroundColor: colors.accent },
});
