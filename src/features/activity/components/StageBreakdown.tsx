import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Row, Text } from '../../../components';
import { radius } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import { getStageColors, SLEEP_STAGES } from '../utils/sleepStages';
import { computeAverage, type ActivityDay } from '../utils/summaries';

/** The chart's legend, with the average time in each stage. */
export function StageBreakdown({ days }: { days: ActivityDay[] }): ReactElement {
  const { t } = useTranslation('activity');
  const format = useFormatters();
  const stageColors = getStageColors(useTheme());

  return (
    <>
      <Divider />
      <Row wrap justify="space-between" align="flex-start">
        {SLEEP_STAGES.map(stage => (
          <View key={stage} accessible>
            <Row gap={6}>
              <View style={[styles.swatch, { backgroundColor: stageColors[stage] }]} />
              <Text variant="caption" color="muted">
                {t(`sleep.stages.${stage}`)}
              </Text>
            </Row>
            <Text variant="label">
              {format.duration(computeAverage(days.map(day => day.sleepStages?.[stage])) ?? 0)}
            </Text>
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ swatch: { width: 8, height: 8, borderRadius: radius.pill } });
