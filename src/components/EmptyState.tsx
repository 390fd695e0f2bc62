import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Button, type ButtonProps } from './Button';
import { ErrorCode } from './ErrorCode';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

/** On a shorter screen the illustration would push the action out of view. */
const MIN_SCREEN_HEIGHT_WITH_ICON = 600;

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  errorCode?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant' | 'loading'>;
}

export function EmptyState({
  icon,
  title,
  message,
  errorCode,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  const { tones } = useTheme();
  const { height } = useWindowDimensions();
  const hasRoomForIcon = !action || height >= MIN_SCREEN_HEIGHT_WITH_ICON;
  return (
    <View style={styles.container}>
      {hasRoomForIcon && (
        <View style={[styles.halo, { backgroundColor: `${tones[tone].tint}80` }]}>
          <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
            <Icon icon={icon} size={32} color={tone} />
          </View>
        </View>
      )}
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {errorCode ? <ErrorCode code={errorCode} /> : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  halo: { padding: spacing.md, marginBottom: spacing.sm, borderRadius: radius.pill },
  circle: { padding: spacing.xl, borderRadius: radius.pill },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
