import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../constants/theme';

interface RowProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  gap = spacing.sm,
  align = 'center',
  justify,
  wrap = false,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        wrap && styles.wrap,
        { gap, alignItems: align, justifyContent: justify },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
