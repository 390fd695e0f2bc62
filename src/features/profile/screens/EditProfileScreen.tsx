import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DiscardGuard,
  InlineError,
  Screen,
  showToast,
  StackHeader,
  Text,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/routes';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';
import { useSaveProfileChanges } from '../hooks/useSaveProfile';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { control, formState, handleSubmit } = useProfileForm();
  const saveChanges = useSaveProfileChanges();
  const { isSuccess } = saveChanges;

  // The screen closes in an effect, after the render in which the guard has been released.
  useEffect(() => {
    if (isSuccess) {
      showToast({ message: t('edit.saved'), tone: 'success' });
      navigation.goBack();
    }
  }, [isSuccess, navigation, t]);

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
