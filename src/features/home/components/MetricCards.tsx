import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrow } from '../../../hooks/useScaledWidth';
import { useToday } from '../../../hooks/useToday';
import { useLiveHeartRate } from '../../devices';
import type { HomeSummary } from '../utils/homeSummary';

const METRIC_STYLES = {
  steps: { icon: Footprints, tone: 'primary' },
  heartRate: { icon: Heart, tone: 'danger' },
  sleep: { icon: Moon, tone: 'indigo' },
} as const;

const NO_VALUE = '–';

interface DailyValueCardProps {
  metric: keyof typeof METRIC_STYLES;
  /** Numbers are drawn large and the units between them small. */
  text: string | null;
}

function DailyValueCard({ metric, text }: DailyValueCardProps): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isStacked = useIsNarrow();
  const label = t(`metrics.${metric}`);

  return (
    <Card
      onPress={() => navigation.navigate('Activity', { metric })}
      accessibilityLabel={`${label}, ${text ?? t('metrics.noData')}`}
      style={[styles.card, isStacked ? styles.stackedCard : styles.columnCard]}
      testID={`metric-${metric}`}
    >
      <IconTile {...METRIC_STYLES[metric]} size="small" />
      <View style={isStacked && styles.stackedTexts}>
        <Text variant="value" color={text === null ? 'muted' : 'text'} style={styles.value}>
          {(text ?? NO_VALUE).split(/([^\d,–]+)/).map((part, index) =>
            index % 2 === 0 ? (
              <Fragment key={index}>{part}</Fragment>
            ) : (
              <Text key={index} color="muted" style={styles.unit}>
                {part}
              </Text>
            ),
          )}
        </Text>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

function StepsCard({ home: { date, stepCount } }: { home: HomeSummary }): ReactElement {
  const format = useFormatters();
  const today = useToday();
  // A cached count from an earlier day is not today's.
  const hasCount = stepCount !== null && date >= today;
  return <DailyValueCard metric="steps" text={hasCount ? format.number(stepCount) : null} />;
}

/** Subscribes here, so that a live value renders this card alone. */
function HeartRateCard({ storedBpm }: { storedBpm: number | undefined }): ReactElement {
  const { t } = useTranslation('home');
  const bpm = useLiveHeartRate() ?? storedBpm;
  return (
    <DailyValueCard
      metric="heartRate"
      text={bpm === undefined ? null : `${bpm} ${t('metrics.bpm')}`}
    />
  );
}

export function MetricCards({ home }: { home: HomeSummary }): ReactElement {
  const format = useFormatters();
  return (
    <Row wrap align="stretch">
      <StepsCard home={home} />
      <HeartRateCard storedBpm={home.heartRate?.bpm} />
      <DailyValueCard
        metric="sleep"
        text={home.lastSleep ? format.duration(home.lastSleep.minutes) : null}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  columnCard: { flex: 1, paddingRight: spacing.xs },
  stackedCard: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedTexts: {
    flex: 1,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  value: { minHeight: 28, fontSize: 20, lineHeight: 26, letterSpacing: 0 },
  // The line height equals the value's, because Android applies a nested one to the whole line.
  unit: { fontSize: 14, lineHeight: 26 },
});
