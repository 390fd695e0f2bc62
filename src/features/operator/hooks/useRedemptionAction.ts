import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import { hasErrorCode, type ApiError } from '../../../services/api/ApiError';
import type { ApiClient } from '../../../services/api/client';
import {
  cancelRedemption,
  fulfillRedemption,
  type OperatorRedemption,
} from '../service/operatorService';
import { useOperatorMutation } from './useOperatorMutation';

export interface RedemptionAction {
  type: 'fulfill' | 'cancel';
  redemption: OperatorRedemption;
}

export interface RedemptionActionState {
  /** The latest action. It outlives `isOpen`, so its sheet keeps its content while sliding out. */
  action: RedemptionAction | null;
  isOpen: boolean;
  note: string;
  hasUnsentNotes: boolean;
  isPending: boolean;
  error: ApiError | null;
  openAction: (action: RedemptionAction) => void;
  closeAction: () => void;
  setNote: (note: string) => void;
  confirmAction: () => void;
}

function sendAction(
  api: ApiClient,
  { type, redemption, note }: RedemptionAction & { note: string },
) {
  return type === 'fulfill'
    ? fulfillRedemption(api, redemption.id, { fulfillmentNote: note.trim() })
    : cancelRedemption(api, redemption.id);
}

/** Fulfils or cancels one redemption at a time. A typed note is kept when its sheet is closed. */
export function useRedemptionAction(): RedemptionActionState {
  const { t } = useTranslation('operator');
  const [action, setAction] = useState<RedemptionAction | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [notesById, setNotesById] = useState<Record<string, string>>({});
  // An operator is also a member, and may be handling a redemption of their own.
  const mutation = useOperatorMutation(sendAction, [
    'gifts',
    'redemptions',
    'pointEntries',
    'me',
    'home',
  ]);
  const id = action?.redemption.id ?? '';
  const note = notesById[id] ?? '';

  function setNote(text: string): void {
    setNotesById(current => ({ ...current, [id]: text }));
  }

  function finishAction(toast: Parameters<typeof showToast>[0]): void {
    setNote('');
    setIsOpen(false);
    showToast(toast);
  }

  function confirmAction(): void {
    if (!action) {
      return;
    }
    mutation.mutate(
      { ...action, note },
      {
        onSuccess: () =>
          finishAction({ tone: 'success', message: t(`redemptions.${action.type}.done`) }),
        onError: error => {
          // `not_found` means that the member deleted their account, which cancels the request.
          if (hasErrorCode(error, 'redemption_not_pending') || hasErrorCode(error, 'not_found')) {
            finishAction({ message: t('redemptions.alreadyHandled'), caption: error.code });
          }
        },
      },
    );
  }

  return {
    action,
    isOpen,
    note,
    hasUnsentNotes: Object.values(notesById).some(text => text.trim() !== ''),
    isPending: mutation.isPending,
    error: mutation.error,
    openAction: nextAction => {
      mutation.reset();
      setAction(nextAction);
      setIsOpen(true);
    },
    closeAction: () => setIsOpen(false),
    setNote,
    confirmAction,
  };
}
