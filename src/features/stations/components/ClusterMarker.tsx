import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { MIN_TOUCH_SIZE, radius } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';

interface ClusterMarkerProps {
  count: number;
  isSelected: boolean;
}

/** A pin for one station, or a count for several. */
export function ClusterMarker({ count, isSelected }: ClusterMarkerProps): ReactElement {
  const styles = useStyles();
  const isCluster = count > 1;
  return (
    <View
      style={[styles.frame, isCluster && styles.clusterFrame, isSelected && styles.selectedFrame]}
    >
      {(isCluster || isSelected) && <View style={styles.halo} />}
      <View
        style={[styles.disc, isCluster && styles.clusterDisc, isSelected && styles.selectedDisc]}
      >
        {isCluster ? (
          <Text
            variant={count < 1000 ? 'label' : 'small'}
            color="onPrimary"
            maxFontSizeMultiplier={1}
          >
            {count}
          </Text>
        ) : (
          <Icon icon={HeartPulse} size={isSelected ? 26 : 17} color="onPrimary" />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  frame: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  clusterFrame: { height: 52, paddingHorizontal: 5 },
  selectedFrame: { width: 68, height: 68 },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: tones.primary.graphic,
    opacity: 0.25,
  },
  disc: {
    minWidth: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  clusterDisc: { minWidth: 42, height: 42, paddingHorizontal: 4 },
  selectedDisc: { minWidth: 54, height: 54 },
}));
