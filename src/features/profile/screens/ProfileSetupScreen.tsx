import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, InlineError, Screen, ScreenIntro, SegmentedTabs, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { LANGUAGES } from '../../../i18n';
import { useDependencies } from '../../../platform/dependencies';
import { applyLanguage } from '../../../store/language';
import { OnboardingHeader } from '../../auth';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';
import { useCreateProfile } from '../hooks/useSaveProfile';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { language } = useFormatters();
  const { storage } = useDependencies();
  const { control, handleSubmit } = useProfileForm();
  const createProfile = useCreateProfile();

  return (
    <Screen
      header={<OnboardingHeader stepNumber={2} />}
      offlineMessage={t('offline')}
      footer={
        <>
          <InlineError error={createProfile.error} />
          <Button
            label={t('setup.submit')}
            loading={createProfile.isPending}
            onPress={handleSubmit(values => createProfile.mutate({ ...values, language }))}
          />
        </>
      }
    >
      <ScreenIntro title={t('setup.title')} message={t('purpose')} />
      <ProfileFields control={control} />
      <View style={styles.language}>
        <Text variant="label">{t('language')}</Text>
        <SegmentedTabs
          accessibilityLabel={t('language')}
          options={LANGUAGES.map(value => ({ value, label: t(`common:languages.${value}`) }))}
          value={language}
          onChange={value => applyLanguage(storage.deviceStore, value)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { gap: 6, marginTop: spacing.sm },
});
