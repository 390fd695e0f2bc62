import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Row } from '../Row';
import { Text } from '../Text';

const LABEL_FONT_SIZE = 12;

interface ChartLabelProps {
  x: number;
  /** The baseline of the text. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  children: string;
}

export function ChartLabel({ x, y, anchor = 'middle', children }: ChartLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors.muted}
      fontFamily={fonts.regular}
      fontSize={LABEL_FONT_SIZE}
    >
      {children}
    </SvgText>
  );
}

interface ChartGridLineProps {
  y: number;
  x1: number;
  x2: number;
  /** Drawn to the right of `x2`. */
  label?: string;
  color?: string;
}

export function ChartGridLine({ y, x1, x2, label, color }: ChartGridLineProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Line
        x1={x1}
        x2={x2}
        y1={y}
        y2={y}
        stroke={color ?? colors.border}
        strokeDasharray={[4, 4]}
      />
      {label ? (
        <ChartLabel x={x2 + spacing.sm} y={y + LABEL_FONT_SIZE / 3} anchor="start">
          {label}
        </ChartLabel>
      ) : null}
    </>
  );
}

interface CapsuleBarProps {
  /** The horizontal centre. */
  x: number;
  top: number;
  bottom: number;
  width: number;
  color: string;
}

const MIN_BAR_HEIGHT = 4;

export function CapsuleBar({ x, top, bottom, width, color }: CapsuleBarProps): ReactElement {
  const height = Math.max(bottom - top, MIN_BAR_HEIGHT);
  return (
    <Rect
      x={x - width / 2}
      y={bottom - height}
      width={width}
      height={height}
      rx={Math.min(width, height) / 2}
      fill={color}
    />
  );
}

export function ChartLegend({
  items,
}: {
  items: readonly { label: string; color: string; isDashed?: boolean }[];
}): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, isDashed }) => (
        <Row key={label} gap={6}>
          {isDashed ? (
            <Svg width={12} height={2}>
              <Line x1={0} x2={12} y1={1} y2={1} stroke={color} strokeDasharray={[4, 4]} />
            </Svg>
          ) : (
            <View style={[styles.swatch, { backgroundColor: color }]} />
          )}
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  swatch: { width: 8, height: 8, borderRadius: radius.pill },
});
