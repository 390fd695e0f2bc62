import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormTextField,
  InlineError,
  Screen,
  ScreenIntro,
  StackHeader,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/routes';
import { useRequestEmailCode } from '../hooks/useSignIn';
import { createEmailSchema, type EmailForm } from '../utils/emailSchema';

export function EmailEntryScreen({ navigation }: RootScreenProps<'EmailEntry'>): ReactElement {
  const { t } = useTranslation('auth');
  const request = useRequestEmailCode();
  const { control, handleSubmit } = useForm<EmailForm>({
    defaultValues: { email: '' },
    resolver: zodResolver(createEmailSchema(t('email.invalid'))),
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (!request.isPending) {
      request.mutate(email, { onSuccess: () => navigation.navigate('CodeEntry', { email }) });
    }
  });

  return (
    <Screen
      header={<StackHeader />}
      offlineMessage={t('offline')}
      footer={
        <>
          <InlineError error={request.error} />
          <Button label={t('email.submit')} loading={request.isPending} onPress={submitEmail} />
        </>
      }
    >
      <ScreenIntro icon={Mail} title={t('email.title')} message={t('email.message')} />
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={() => submitEmail()}
      />
    </Screen>
  );
}
