import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineError, showToast } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useRequestEmailCode } from '../hooks/useSignIn';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const format = useFormatters();
  const request = useRequestEmailCode();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(Date.now);
  const elapsedSeconds = Math.max(Math.floor((now.getTime() - sentAt) / 1000), 0);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  function handleSent(): void {
    setSentAt(Date.now());
    showToast({ message: t('code.resent'), tone: 'success' });
    onSent();
  }

  return (
    <>
      <InlineError error={request.error} />
      <Button
        variant="plain"
        label={
          remainingSeconds > 0
            ? t('code.resendIn', { time: format.countdown(remainingSeconds) })
            : t('code.resend')
        }
        disabled={remainingSeconds > 0}
        loading={request.isPending}
        onPress={() => request.mutate(email, { onSuccess: handleSent })}
      />
    </>
  );
}
