import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Pill, Row, Text, type IconComponent } from '../../../components';
import { spacing } from '../../../constants/theme';
import type { Station } from '../service/stationService';
import { hasMetricGroup, METRIC_GROUPS } from '../utils/metricGroups';

function DetailLine({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <Row>
      <Icon icon={icon} size={18} color="muted" />
      <Text color="muted" selectable style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

export function StationDetails({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation('stations');
  return (
    <View style={styles.details}>
      <DetailLine icon={MapPin} text={station.address} />
      <DetailLine icon={Clock} text={station.hours || t('hoursUnknown')} />
      <Row wrap gap={6} style={styles.metrics}>
        {METRIC_GROUPS.filter(group => hasMetricGroup(station.metrics, group)).map(group => (
          <Pill key={group} tone="neutral" label={t(`metricGroups.${group}`)} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  text: { flex: 1 },
  metrics: { marginTop: spacing.xs },
});
