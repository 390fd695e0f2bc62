import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardGuard, InlineError, Screen, StackHeader, Text } from '../../../components';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';
import { useSaveProfileChanges } from '../hooks/useSaveProfile';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { control, formState, handleSubmit } = useProfileForm();
  const saveChanges = useSaveProfileChanges();
  const { isSuccess } = saveChanges;
  useLeaveAfterSave(isSuccess, t('edit.saved'));

  return (
    <Screen
      header={<StackHeader title={t('edit.title')} />}
      offlineMessage={t('offline')}
      footer={
        <>
          <InlineError error={saveChanges.error} />
          <Button
            label={t('common:save')}
            disabled={!formState.isDirty}
            loading={saveChanges.isPending}
            onPress={handleSubmit(values => saveChanges.mutate(values))}
          />
        </>
      }
    >
      <ProfileFields control={control} />
      <Text variant="caption" color="muted">
        {t('purpose')}
      </Text>
      <DiscardGuard hasChanges={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
