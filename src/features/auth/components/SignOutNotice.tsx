import CircleCheck from 'lucide-react-native/icons/circle-check';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAuthStore } from '../../../store/authStore';

/** Explains a return to Welcome that was not a plain sign-out. */
export function SignOutNotice(): ReactElement | null {
  const { t } = useTranslation(['auth', 'errors']);
  const reason = useAuthStore(state => state.signOutReason);

  switch (reason) {
    case 'tokenInvalid':
      return <Notice tone="warning" icon={LogOut} title={t('errors:token_invalid')} />;
    case 'accountDeleted':
      return <Notice tone="success" icon={CircleCheck} title={t('welcome.accountDeleted')} />;
    default:
      return null;
  }
}
