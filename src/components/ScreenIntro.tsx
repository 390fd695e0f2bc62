import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ScreenIntroProps {
  icon?: IconComponent;
  title: string;
  message: string;
}

/** The large heading and explanation at the top of a screen that asks for one thing. */
export function ScreenIntro({ icon, title, message }: ScreenIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} size="large" />
        </View>
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.sm },
  icon: { marginVertical: spacing.sm },
});
