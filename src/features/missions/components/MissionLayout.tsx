import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useIsLargeText, useIsNarrow } from '../../../hooks/useScaledWidth';

interface MissionLayoutProps {
  icon: ReactNode;
  action: ReactNode;
  progressBar?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** Puts the action beside the text, or below it when the text is large. */
export function MissionLayout({
  icon,
  action,
  progressBar,
  children,
  testID,
}: MissionLayoutProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.stack} testID={testID}>
      <Row gap={spacing.md}>
        {!isNarrow && icon}
        <View style={styles.texts}>{children}</View>
        {!isLargeText && action}
      </Row>
      {progressBar}
      {isLargeText && action}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md }, texts: { flex: 1 } });
