import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { FirstLineSlot } from './FirstLineSlot';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row gap={spacing.xs} align="flex-start">
      <FirstLineSlot variant="caption">
        <Icon icon={CircleAlert} size={17} color="danger" />
      </FirstLineSlot>
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
