import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { radius, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/createStyles';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../Text';
import { findNearestIndex } from './scales';

/** Height of the row of axis labels, which the cursor line does not cross. */
const AXIS_HEIGHT = 22;

export interface ChartTarget {
  x: number;
  title: string;
  caption: string;
}

interface ChartFrameProps {
  height: number;
  /** What a screen reader says in place of the chart. */
  summary: string;
  getTargets: (width: number) => readonly ChartTarget[];
  children: (layout: { width: number; selectedIndex: number | null }) => ReactNode;
  testID?: string;
}

/**
 * Measures its width, draws `children` in an SVG, and shows the target nearest to a touch.
 * Give it a `key` that changes with the data, which clears the selection.
 */
export function ChartFrame({
  height,
  summary,
  getTargets,
  children,
  testID,
}: ChartFrameProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [selection, setSelection] = useState<{ index: number; target: ChartTarget } | null>(null);
  const [touchTargets, setTouchTargets] = useState<readonly ChartTarget[]>([]);

  function updateWidth(newWidth: number) {
    setWidth(newWidth);
    // A target's position holds only for the width that it was built for.
    setSelection(null);
  }

  function selectNearest(targets: readonly ChartTarget[], event: GestureResponderEvent) {
    const index = findNearestIndex(
      targets.map(target => target.x),
      event.nativeEvent.locationX,
    );
    const target = index === null ? undefined : targets[index];
    if (index !== null && target && target !== selection?.target) {
      setSelection({ index, target });
    }
  }

  // Targets hold formatted text, so they are built once per touch and not on every render.
  function startTouch(event: GestureResponderEvent) {
    const targets = getTargets(width);
    setTouchTargets(targets);
    selectNearest(targets, event);
  }

  const cursorX = selection?.target.x ?? 0;
  const tooltipPosition =
    cursorX > width / 2 ? { right: width - cursorX + spacing.md } : { left: cursorX + spacing.md };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => updateWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startTouch}
      onResponderMove={event => selectNearest(touchTargets, event)}
      onResponderTerminate={() => setSelection(null)}
      style={[styles.frame, { height }]}
      testID={testID}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {selection && (
            <Line
              x1={cursorX}
              x2={cursorX}
              y1={0}
              y2={height - AXIS_HEIGHT}
              stroke={colors.outline}
            />
          )}
          {children({ width, selectedIndex: selection?.index ?? null })}
        </Svg>
      )}
      {selection && (
        <View style={[styles.tooltip, tooltipPosition]} testID="chart-tooltip">
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {selection.target.title}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {selection.target.caption}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  // With `box-only`, `locationX` is always relative to the frame and not to a child.
  frame: { pointerEvents: 'box-only' },
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.thumb,
    boxShadow: shadow,
  },
}));
