import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../constants/theme';
import { Card } from './Card';
import { ErrorCode } from './ErrorCode';
import { FirstLineSlot } from './FirstLineSlot';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  errorCode?: string;
  children?: ReactNode;
  testID?: string;
}

export function Notice({
  tone,
  icon,
  title,
  message,
  errorCode,
  children,
  testID,
}: NoticeProps): ReactElement {
  // An error's title is one or two whole sentences.
  const titleVariant = errorCode ? 'label' : 'bodyStrong';
  return (
    <Card tone={tone} testID={testID}>
      <Row gap={spacing.md} align="flex-start">
        <FirstLineSlot variant={titleVariant}>
          <Icon icon={icon} size={22} color={tone} />
        </FirstLineSlot>
        <View style={styles.texts}>
          <Text variant={titleVariant} color={tone}>
            {title}
          </Text>
          {message ? <Text style={styles.message}>{message}</Text> : null}
          {errorCode ? <ErrorCode code={errorCode} /> : null}
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
  message: { fontSize: 14, lineHeight: 20 },
});
