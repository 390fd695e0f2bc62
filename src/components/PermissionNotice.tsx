import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { Button } from './Button';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

interface PermissionNoticeProps {
  icon: IconComponent;
  title: string;
  message: string;
  onOpenSettings: () => unknown;
}

export function PermissionNotice({
  icon,
  title,
  message,
  onOpenSettings,
}: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={spacing.md} align="flex-start">
        <IconTile icon={icon} tone="warning" />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
        </View>
      </Row>
      <Button label={t('openSettings')} variant="secondary" size="small" onPress={onOpenSettings} />
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.xxs } });
