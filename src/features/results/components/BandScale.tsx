import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text } from '../../../components';
import { BAND_TONES, radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import type { Schemas } from '../../../services/api/types';
import { useReadingText } from '../hooks/useReadingText';
import { computeMarkerPosition } from '../utils/bandScale';
import type { ReadingKind } from '../utils/readings';

const MARKER_SIZE = 18;

interface BandScaleProps {
  kind: ReadingKind;
  item: Schemas['MeasurementItem'];
}

/** Renders nothing for an item without reference ranges, such as height. */
export function BandScale({ kind, item }: BandScaleProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const format = useFormatters();
  const { formatNormalRange } = useReadingText();
  const ranges = item.bandRanges ?? [];
  const normalRange = ranges.find(range => range.band === 'normal');

  if (!normalRange) {
    return null;
  }
  const markerPercent = 100 * computeMarkerPosition(ranges, item.value);

  return (
    <View style={styles.scale}>
      <Row wrap gap={0} justify="space-between">
        {kind === 'bloodPressure' && (
          <Text variant="label">{`${t(`metrics.${item.type}`)} ${format.number(item.value)}`}</Text>
        )}
        <Text variant="caption" color="muted">
          {formatNormalRange(kind, normalRange)}
        </Text>
      </Row>
      <View aria-hidden>
        <View style={styles.track}>
          {ranges.map(({ band }) => (
            <View
              key={band}
              style={[styles.segment, { backgroundColor: tones[BAND_TONES[band]].graphic }]}
            />
          ))}
          <View style={[styles.marker, { left: `${markerPercent}%` }]} />
        </View>
        <Row gap={0} style={{ paddingHorizontal: `${50 / ranges.length}%` }}>
          {ranges.slice(1).map(({ band, from = 0 }) => (
            <Text
              key={band}
              variant="caption"
              color="muted"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.limit}
            >
              {format.number(from)}
            </Text>
          ))}
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scale: { gap: spacing.xs },
  track: { height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center' },
  segment: { flex: 1, height: 8, marginHorizontal: 1.5, borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  limit: { flex: 1 },
}));
