import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconTile, Row, Skeleton, Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import type { Coordinates } from '../../../platform/location';
import type { Station } from '../service/stationService';
import { DistancePill } from './DistancePill';

interface StationRowProps {
  station: Station;
  position: Coordinates | null;
  onPress: (station: Station) => void;
}

export function StationRow({ station, position, onPress }: StationRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      testID="station-row"
      onPress={() => onPress(station)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <IconTile icon={HeartPulse} tone="primary" />
      <View style={styles.content}>
        <Row wrap gap={spacing.xs} align="flex-start">
          <Text variant="bodyStrong" style={styles.name}>
            {station.name}
          </Text>
          {position && <DistancePill from={position} to={station} />}
        </Row>
        <Text variant="caption" color="muted">
          {station.address}
        </Text>
        {station.hours !== '' && (
          <Text variant="caption" color="muted">
            {station.hours}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function StationRowSkeletons(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('loading')}>
      {[0, 1, 2, 3].map(index => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={radius.md} />
          <View style={[styles.content, styles.skeletonLines]}>
            <Skeleton width="55%" height={16} />
            <Skeleton width="80%" height={12} />
            <Skeleton width="40%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  pressed: { opacity: 0.6 },
  content: { flex: 1 },
  skeletonLines: { gap: spacing.sm },
  // With large text, the distance moves to its own line.
  name: { flexGrow: 1, flexBasis: '62%', alignSelf: 'center' },
}));
