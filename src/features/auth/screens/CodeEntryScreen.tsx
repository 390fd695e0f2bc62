import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineError, Screen, ScreenIntro, StackHeader, Text } from '../../../components';
import type { RootScreenProps } from '../../../navigation/routes';
import { hasErrorCode } from '../../../services/api/ApiError';
import { CodeInput } from '../components/CodeInput';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { useEmailCodeSignIn } from '../hooks/useSignIn';
import { EMAIL_CODE_LENGTH } from '../utils/emailCode';

export function CodeEntryScreen({ route }: RootScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const signIn = useEmailCodeSignIn(email);
  const [code, setCode] = useState('');

  function submitCode(completeCode: string): void {
    signIn.mutate(completeCode, {
      // After any other error the same code can be sent again.
      onError: error => hasErrorCode(error, 'email_code_invalid') && setCode(''),
    });
  }

  function changeCode(nextCode: string): void {
    if (signIn.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    signIn.reset();
    if (nextCode.length === EMAIL_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function clearCode(): void {
    setCode('');
    signIn.reset();
  }

  return (
    <Screen
      header={<StackHeader />}
      offlineMessage={t('offline')}
      footer={
        code.length === EMAIL_CODE_LENGTH && (
          <Button
            label={t('code.submit')}
            loading={signIn.isPending}
            onPress={() => submitCode(code)}
          />
        )
      }
    >
      <ScreenIntro
        icon={MailCheck}
        title={t('code.title')}
        message={t('code.message', { email })}
      />
      <CodeInput
        label={t('code.label')}
        code={code}
        isInvalid={hasErrorCode(signIn.error, 'email_code_invalid')}
        onChange={changeCode}
      />
      <InlineError error={signIn.error} />
      <Text variant="caption" color="muted" align="center">
        {t('code.hint')}
      </Text>
      <ResendCodeButton email={email} onSent={clearCode} />
    </Screen>
  );
}
