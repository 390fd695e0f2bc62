import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Checkbox, InlineError, Screen, ScreenIntro, Text } from '../../../components';
import { DisclaimerContent } from '../components/DisclaimerContent';
import { OnboardingHeader } from '../components/OnboardingHeader';
import { useAcceptConsents } from '../hooks/useAcceptConsents';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const acceptConsents = useAcceptConsents();
  const [consents, setConsents] = useState({ disclaimer: false, healthData: false });
  const checkedCount = Object.values(consents).filter(Boolean).length;
  const isComplete = consents.disclaimer && consents.healthData;

  return (
    <Screen
      header={<OnboardingHeader stepNumber={1} />}
      offlineMessage={t('offline')}
      footer={
        <>
          <InlineError error={acceptConsents.error} />
          {!isComplete && (
            <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.3}>
              {t('disclaimer.progress', { checkedCount })}
            </Text>
          )}
          <Button
            label={t('disclaimer.submit')}
            disabled={!isComplete}
            loading={acceptConsents.isPending}
            onPress={() => acceptConsents.mutate(consents)}
          />
        </>
      }
    >
      <ScreenIntro title={t('disclaimer.title')} message={t('disclaimer.message')} />
      <DisclaimerContent
        disclaimerFooter={
          <Checkbox
            label={t('disclaimer.consent')}
            checked={consents.disclaimer}
            onChange={disclaimer => setConsents({ ...consents, disclaimer })}
          />
        }
        healthDataFooter={
          <Checkbox
            label={t('healthData.consent')}
            checked={consents.healthData}
            onChange={healthData => setConsents({ ...consents, healthData })}
          />
        }
      />
    </Screen>
  );
}
