import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ProgressBar, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useSignOut } from '../hooks/useSignOut';

const STEP_COUNT = 2;

export function OnboardingHeader({ stepNumber }: { stepNumber: 1 | 2 }): ReactElement {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  const label = t('onboarding.step', { stepNumber, stepCount: STEP_COUNT });

  return (
    <View style={styles.header}>
      <Row justify="space-between">
        <Text variant="label" color="muted" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <Button
          variant="plain"
          size="small"
          label={t('onboarding.signOut')}
          onPress={signOut}
          style={styles.signOut}
        />
      </Row>
      <ProgressBar value={stepNumber} max={STEP_COUNT} accessibilityLabel={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  signOut: { paddingHorizontal: 0 },
});
