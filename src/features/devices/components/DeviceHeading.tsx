import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import type { DeviceKind } from '../store/deviceStore';
import { DEVICE_APPEARANCE } from './deviceAppearance';

interface DeviceHeadingProps {
  kind: DeviceKind;
  title: string;
  caption: string;
  trailing?: ReactNode;
}

export function DeviceHeading({
  kind,
  title,
  caption,
  trailing,
}: DeviceHeadingProps): ReactElement {
  return (
    <Row gap={spacing.md} wrap>
      <IconTile {...DEVICE_APPEARANCE[kind]} size="large" />
      <View style={styles.texts}>
        <Text variant="headline" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, minWidth: 96, gap: spacing.xxs } });
