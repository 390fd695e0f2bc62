import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, TextField } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { limits } from '../../../services/api/limits.gen';
import type { RedemptionActionState } from '../hooks/useRedemptionAction';
import { createTextSchema } from '../utils/fieldSchemas';

export function RedemptionActionSheet({
  state,
}: {
  state: RedemptionActionState;
}): ReactElement | null {
  const { t } = useTranslation('operator');
  const format = useFormatters();
  if (!state.action) {
    return null;
  }

  const { type, redemption } = state.action;
  const isFulfilling = type === 'fulfill';
  const noteResult = createTextSchema(t, limits.Fulfillment.fulfillmentNote).safeParse(state.note);

  return (
    <ConfirmSheet
      visible={state.isOpen}
      destructive={!isFulfilling}
      icon={isFulfilling ? PackageCheck : Undo2}
      title={t(`redemptions.${type}.title`)}
      message={t(`redemptions.${type}.message`, {
        gift: format.localized(redemption.giftName),
        memberNo: redemption.memberNo,
        points: format.points(redemption.cost),
      })}
      confirmLabel={t(`redemptions.${type}.confirm`)}
      cancelLabel={t('redemptions.dismiss')}
      confirmDisabled={isFulfilling && !noteResult.success}
      loading={state.isPending}
      error={state.error}
      onConfirm={state.confirmAction}
      onClose={state.closeAction}
    >
      {isFulfilling && (
        <TextField
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          label={t('redemptions.fulfill.note')}
          hint={t('redemptions.fulfill.noteHint')}
          error={state.note === '' ? undefined : noteResult.error?.issues[0].message}
          value={state.note}
          onChangeText={state.setNote}
        />
      )}
    </ConfirmSheet>
  );
}
