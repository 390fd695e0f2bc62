import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  ConfirmSheet,
  DiscardGuard,
  FieldError,
  InlineError,
  Screen,
  StackHeader,
} from '../../../components';
import type { ApiError } from '../../../services/api/ApiError';

interface RecordFormScreenProps<Values extends FieldValues, Input> {
  title: string;
  form: UseFormReturn<Values, unknown, Input>;
  /** The record that is edited; undefined for a new one. */
  record: { active: boolean } | undefined;
  mutation: {
    mutate: (input: Input, callbacks: { onError: (error: ApiError) => void }) => void;
    error: ApiError | null;
    isPending: boolean;
    isSuccess: boolean;
  };
  /** For rules that only the server checks: by request field, where and how to show its refusal. */
  serverRules?: Record<string, { name: Path<Values>; message: string }>;
  deactivationMessage: string;
  children: ReactNode;
}

/** Saves a station, mission or gift, and asks before deactivating it or discarding input. */
export function RecordFormScreen<Values extends FieldValues, Input extends { active: boolean }>({
  title,
  form,
  record,
  mutation,
  serverRules = {},
  deactivationMessage,
  children,
}: RecordFormScreenProps<Values, Input>): ReactElement {
  const { t } = useTranslation(['operator', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const { isDirty, errors } = form.formState;

  function saveRecord(input: Input): void {
    setIsConfirming(false);
    mutation.mutate(input, {
      onError: ({ field = '' }) => {
        if (field in serverRules) {
          const { name, message } = serverRules[field];
          form.setError(name, { message }, { shouldFocus: true });
        }
      },
    });
  }

  function submitForm(input: Input): void {
    Keyboard.dismiss();
    if (record?.active && !input.active) {
      setIsConfirming(true);
    } else {
      saveRecord(input);
    }
  }

  return (
    <Screen
      header={<StackHeader title={title} />}
      offlineMessage={t('offline')}
      footer={
        <>
          {/* The invalid field may be scrolled out of view. */}
          {Object.keys(errors).length > 0 && <FieldError message={t('validation.summary')} />}
          <InlineError error={mutation.error} />
          <Button
            label={t('common:save')}
            loading={mutation.isPending}
            disabled={mutation.isSuccess || (record !== undefined && !isDirty)}
            onPress={form.handleSubmit(submitForm)}
          />
        </>
      }
    >
      {children}
      <ConfirmSheet
        destructive
        visible={isConfirming}
        icon={EyeOff}
        title={t('deactivation.title')}
        message={deactivationMessage}
        confirmLabel={t('deactivation.confirm')}
        onConfirm={form.handleSubmit(saveRecord)}
        onClose={() => setIsConfirming(false)}
      />
      <DiscardGuard hasChanges={isDirty && !mutation.isSuccess} />
    </Screen>
  );
}
