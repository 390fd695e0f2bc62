import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Button, Row, Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';

/** How far ahead a released drag is projected, so that a flick reaches the other end. */
const FLICK_SECONDS = 0.2;

interface ListPanelProps {
  title: string;
  caption: string | undefined;
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  children: ReactNode;
}

/** Holds the list over the map. Its header is dragged, or its button pressed, to resize it. */
export function ListPanel({
  title,
  caption,
  collapsedHeight,
  expandedHeight,
  isExpanded,
  onExpandedChange,
  children,
}: ListPanelProps): ReactElement {
  const { t } = useTranslation('stations');
  const styles = useStyles();
  const restingHeight = isExpanded ? expandedHeight : collapsedHeight;
  const height = useSharedValue(restingHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => height.set(withTiming(restingHeight)), [height, restingHeight]);

  const dragGesture = Gesture.Pan()
    .onChange(({ changeY }) => {
      height.set(clamp(height.get() - changeY, collapsedHeight, expandedHeight));
    })
    .onEnd(({ velocityY }) => {
      const projectedHeight = height.get() - velocityY * FLICK_SECONDS;
      const shouldExpand = projectedHeight > (collapsedHeight + expandedHeight) / 2;
      height.set(withTiming(shouldExpand ? expandedHeight : collapsedHeight));
      scheduleOnRN(onExpandedChange, shouldExpand);
    });

  return (
    <Animated.View style={[styles.panel, heightStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.grabber} />
          <Row justify="space-between">
            <View style={styles.heading}>
              <Text variant="headline" role="heading" numberOfLines={1}>
                {title}
              </Text>
              {caption && (
                <Text variant="caption" color="muted" aria-live="polite" numberOfLines={1}>
                  {caption}
                </Text>
              )}
            </View>
            <Button
              variant="neutral"
              size="small"
              repeatable
              icon={isExpanded ? MapIcon : List}
              label={t(isExpanded ? 'showMap' : 'showList')}
              onPress={() => onExpandedChange(!isExpanded)}
            />
          </Row>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  heading: { flex: 1 },
}));
