import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BandPill, Card, Icon, IconTile, Pill, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schemas } from '../../../services/api/types';
import { useReadingText } from '../hooks/useReadingText';
import { groupReadings, isOutsideNormal, type Reading } from '../utils/readings';

const SOURCE_ICONS = { station: MapPin, scale: Weight, manual: Pencil };

const MAX_PILL_COUNT = 3;

/** Units that read as part of the value; the others would make a pill too long. */
const INLINE_UNITS: Record<string, string> = { kg: ' kg', cm: ' cm', '%': '%' };

function ReadingPill({ reading }: { reading: Reading }): ReactElement {
  const { t } = useTranslation();
  const { formatReading } = useReadingText();
  const { kind, band, unit } = reading;
  const label = `${t(`metrics.${kind}`)} ${formatReading(reading)}${INLINE_UNITS[unit] ?? ''}`;
  return band ? (
    <BandPill band={band} label={`${label} · ${t(`bands.${band}`)}`} />
  ) : (
    <Pill label={label} />
  );
}

/** Shows every reading of a short session; of a longer one, those outside the normal range. */
function ReadingPills({ readings }: { readings: Reading[] }): ReactElement {
  const { t } = useTranslation('results');
  // A weight has the band of its BMI, so one pill stands for both.
  const hasWeight = readings.some(({ kind }) => kind === 'weight');
  const distinctReadings = readings.filter(({ kind }) => !hasWeight || kind !== 'bmi');
  const notableReadings =
    distinctReadings.length > MAX_PILL_COUNT
      ? distinctReadings.filter(isOutsideNormal)
      : distinctReadings;
  const hiddenCount = notableReadings.length - MAX_PILL_COUNT;
  return (
    <Row wrap gap={6}>
      {notableReadings.length === 0 && <Pill label={t('allNormal')} tone="success" icon={Check} />}
      {notableReadings.slice(0, MAX_PILL_COUNT).map((reading, index) => (
        <ReadingPill key={index} reading={reading} />
      ))}
      {hiddenCount > 0 && <Pill label={t('moreCount', { count: hiddenCount })} />}
    </Row>
  );
}

export function SessionCard({ session }: { session: Schemas['MeasurementSession'] }): ReactElement {
  const { t } = useTranslation('results');
  const format = useFormatters();
  const navigation = useNavigation();
  const readings = groupReadings(session.items);

  return (
    <Card
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      testID="session-card"
    >
      <Row gap={spacing.md}>
        <IconTile icon={SOURCE_ICONS[session.source]} />
        <View style={styles.texts}>
          <Text variant="headline" numberOfLines={2}>
            {session.stationName ?? t(`sources.${session.source}`)}
          </Text>
          <Text variant="caption" color="muted">
            {`${format.dateTime(session.measuredAt)} · ${t('resultCount', { count: readings.length })}`}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Row>
      <ReadingPills readings={readings} />
      {session.advice !== 'none' && (
        <Row gap={6}>
          <Icon icon={Stethoscope} size={16} color="danger" />
          <Text variant="label" color="danger" style={styles.texts}>
            {t('consultDoctor')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
