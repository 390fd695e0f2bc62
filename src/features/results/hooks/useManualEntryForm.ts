import { zodResolver } from '@hookform/resolvers/zod';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateId, v5 as deriveId } from 'uuid';
import type { ApiError } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import {
  buildItems,
  createManualEntrySchema,
  parseLocalDateTime,
  type ManualEntryValues,
} from '../utils/manualEntry';
import { useCreateSession } from './useSessions';

interface ManualEntryForm {
  control: Control<ManualEntryValues>;
  hasInput: boolean;
  /** Set after a submit without any value. */
  emptyError: string | undefined;
  isSaving: boolean;
  saveError: ApiError | null;
  savedSessionId: string | undefined;
  submit: () => Promise<void>;
}

function createDefaultValues(): ManualEntryValues {
  const now = new Date();
  return { texts: {}, when: 'now', date: format(now, 'yyyy-MM-dd'), time: format(now, 'HH:mm') };
}

export function useManualEntryForm(
  rules: readonly Schemas['MeasurementTypeRule'][],
): ManualEntryForm {
  const { t } = useTranslation('results');
  const creation = useCreateSession();
  const [formId] = useState(() => generateId());
  const { control, handleSubmit, watch, formState } = useForm<ManualEntryValues>({
    defaultValues: createDefaultValues(),
    resolver: zodResolver(createManualEntrySchema(rules, t)),
  });
  const hasInput = Object.values(watch('texts')).some(text => text?.trim());

  function saveSession(values: ManualEntryValues) {
    const items = buildItems(values, rules);
    if (items.length === 0) {
      return;
    }
    const enteredTime =
      values.when === 'earlier' ? parseLocalDateTime(values.date, values.time) : null;
    creation.mutate({
      // A retry of the same input has the same id and is stored once; edited input has a new id.
      id: deriveId(JSON.stringify([items, enteredTime]), formId),
      source: 'manual',
      measuredAt: (enteredTime ?? new Date()).toISOString(),
      items,
    });
  }

  return {
    control,
    hasInput,
    emptyError: formState.isSubmitted && !hasInput ? t('entry.errors.empty') : undefined,
    isSaving: creation.isPending,
    saveError: creation.error,
    savedSessionId: creation.data?.id,
    submit: handleSubmit(saveSession),
  };
}
