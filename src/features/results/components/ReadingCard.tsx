import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { BandPill, Card, Icon, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useReadingText } from '../hooks/useReadingText';
import type { Reading } from '../utils/readings';
import { BandScale } from './BandScale';
import { TrendSection } from './TrendSection';

interface ReadingCardProps {
  reading: Reading;
  measuredAt: string;
  isInitiallyExpanded: boolean;
}

export function ReadingCard({
  reading,
  measuredAt,
  isInitiallyExpanded,
}: ReadingCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatReading, formatUnit, formatChange } = useReadingText();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const change = isExpanded ? formatChange(reading, measuredAt) : null;

  return (
    <Card testID={`reading-${reading.kind}`}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        hitSlop={spacing.md}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Row>
          <Row wrap justify="space-between" style={styles.summary}>
            <View>
              <Text variant="caption" color="muted">
                {t(`metrics.${reading.kind}`)}
              </Text>
              <Row wrap gap={spacing.xs} align="baseline">
                <Text variant="value" style={isExpanded && styles.expandedValue}>
                  {formatReading(reading)}
                </Text>
                <Text variant="caption" color="muted">
                  {formatUnit(reading.unit)}
                </Text>
              </Row>
            </View>
            {reading.band && <BandPill band={reading.band} />}
          </Row>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted" />
        </Row>
        {change && (
          <Text variant="caption" color="muted">
            {change}
          </Text>
        )}
      </Pressable>
      {isExpanded && (
        <>
          {reading.items.map(item => (
            <BandScale key={item.type} kind={reading.kind} item={item} />
          ))}
          <TrendSection reading={reading} measuredAt={measuredAt} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  summary: { flex: 1 },
  expandedValue: { fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
});
