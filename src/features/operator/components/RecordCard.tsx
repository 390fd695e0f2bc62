import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconTile, Row, Text, type IconComponent } from '../../../components';
import { spacing, type Tone } from '../../../constants/theme';

interface RecordCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  pills?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export function RecordCard({
  icon,
  tone,
  title,
  subtitle,
  pills,
  onPress,
  children,
}: RecordCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row gap={spacing.md}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.heading}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </View>
        {onPress && <Icon icon={ChevronRight} color="muted" />}
      </Row>
      {pills && (
        <Row wrap gap={6}>
          {pills}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1 } });
