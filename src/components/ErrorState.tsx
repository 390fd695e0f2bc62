import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { describeError } from '../i18n/describeError';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const { message, code } = describeError(error);
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={t('loadFailed')}
      message={message}
      errorCode={code}
      action={{ label: t('retry'), icon: RotateCw, variant: 'secondary', onPress: onRetry }}
    />
  );
}

/** The error of a failed write, beside the action that caused it. Renders nothing without one. */
export function InlineError({ error }: { error: unknown }): ReactElement | null {
  const description = error ? describeError(error) : undefined;
  useAnnouncement(description?.message);
  if (!description) {
    return null;
  }
  return (
    <View role="alert">
      <Notice
        tone="danger"
        icon={CircleAlert}
        title={description.message}
        errorCode={description.code}
      />
    </View>
  );
}
