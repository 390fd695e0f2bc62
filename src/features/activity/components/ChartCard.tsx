import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, Row, Text, type IconComponent } from '../../../components';
import { spacing, type Tone } from '../../../constants/theme';
import type { Schemas } from '../../../services/api/types';
import type { Period } from '../hooks/usePeriod';

/** What each metric's card receives. */
export interface ActivityCardProps {
  activity: Schemas['Activity'];
  period: Period;
}

interface ChartCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  /** Null shows `emptyMessage` in place of the unit, the pill and the chart. */
  value: string | null;
  unit?: string;
  pill?: ReactNode;
  emptyMessage: string;
  children: ReactNode;
}

export function ChartCard({
  icon,
  tone,
  title,
  value,
  unit,
  pill,
  emptyMessage,
  children,
}: ChartCardProps): ReactElement {
  const { t } = useTranslation('activity');
  return (
    <Card>
      <Row wrap justify="space-between">
        <Row gap={spacing.md} style={styles.shrinkable}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.shrinkable}>
            <Text variant="caption" color="muted" role="heading">
              {title}
            </Text>
            {value === null ? (
              <Text variant="headline">{t('noData')}</Text>
            ) : (
              <Row gap={spacing.xs} align="baseline" wrap>
                <Text variant="value">{value}</Text>
                {unit ? (
                  <Text variant="caption" color="muted">
                    {unit}
                  </Text>
                ) : null}
              </Row>
            )}
          </View>
        </Row>
        {value !== null && pill}
      </Row>
      {value === null ? (
        <Text variant="caption" color="muted">
          {emptyMessage}
        </Text>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
