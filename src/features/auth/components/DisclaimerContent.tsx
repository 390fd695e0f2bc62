import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, IconTile, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';

const MEDICAL_STATEMENTS = [
  { key: 'noDiagnosis', icon: Stethoscope, tone: 'primary' },
  { key: 'beforeExercise', icon: Dumbbell, tone: 'success' },
  { key: 'emergency', icon: Phone, tone: 'danger' },
] as const;

const HEALTH_DATA_TERMS = ['items', 'purpose', 'retention', 'refusal'] as const;

interface DisclaimerContentProps {
  /** Shown under the medical disclaimer. */
  disclaimerFooter: ReactNode;
  /** Shown under the terms of health data processing. */
  healthDataFooter: ReactNode;
}

export function DisclaimerContent(props: DisclaimerContentProps): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <>
      <Card>
        {MEDICAL_STATEMENTS.map(({ key, icon, tone }) => (
          <Row key={key} gap={spacing.md} align="flex-start">
            <IconTile icon={icon} tone={tone} size="small" />
            <View style={styles.texts}>
              <Text variant="bodyStrong">{t(`disclaimer.${key}.title`)}</Text>
              <Text color="muted" style={styles.detail}>
                {t(`disclaimer.${key}.message`)}
              </Text>
            </View>
          </Row>
        ))}
        <Divider />
        {props.disclaimerFooter}
      </Card>
      <Card>
        <Row gap={spacing.md}>
          <IconTile icon={ShieldCheck} tone="indigo" size="small" />
          <Text role="heading" variant="bodyStrong" style={styles.texts}>
            {t('healthData.title')}
          </Text>
        </Row>
        {HEALTH_DATA_TERMS.map(term => (
          <View key={term}>
            <Text variant="label">{t(`healthData.${term}.title`)}</Text>
            <Text color="muted" style={styles.detail}>
              {t(`healthData.${term}.message`)}
            </Text>
          </View>
        ))}
        <Divider />
        {props.healthDataFooter}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
  detail: { fontSize: 15, lineHeight: 22 },
});
