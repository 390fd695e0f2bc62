import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmSheet, Divider, Row, showToast, Text } from '../../../components';
import { GIFT_CATEGORY_STYLES } from '../../../constants/catalog';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Schemas } from '../../../services/api/types';
import { useRedeemGift } from '../hooks/useRedemption';

function AmountRow({ label, amount }: { label: string; amount: string }): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <Text color="muted">{label}</Text>
      <Text variant="bodyStrong">{amount}</Text>
    </Row>
  );
}

interface RedeemSheetProps {
  visible: boolean;
  gift: Schemas['Gift'];
  balance: number;
  onClose: () => void;
}

export function RedeemSheet({ visible, gift, balance, onClose }: RedeemSheetProps): ReactElement {
  const { t } = useTranslation(['rewards', 'common']);
  const format = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const redeem = useRedeemGift();
  const balanceAfter = balance - gift.cost;

  function describeRefusal(): string | undefined {
    if (gift.stock === 0) {
      return t('redeem.soldOut');
    }
    if (balanceAfter < 0) {
      return t('redeem.insufficient', { points: format.points(-balanceAfter) });
    }
    return isOnline ? undefined : t('redeem.offline');
  }
  // After an attempt that may have been charged, the balance and stock may already reflect it.
  const refusal = redeem.isSuccess || redeem.error?.isRetryable ? undefined : describeRefusal();

  function openRedemption(): void {
    if (redeem.data) {
      navigation.navigate('RedemptionDetail', { redemptionId: redeem.data.id });
      showToast({ tone: 'success', message: t('redeem.done') });
    }
    redeem.reset();
  }

  return (
    <ConfirmSheet
      visible={visible}
      icon={GIFT_CATEGORY_STYLES[gift.category].icon}
      iconTone={GIFT_CATEGORY_STYLES[gift.category].tone}
      title={format.localized(gift.name)}
      message={refusal ?? t('redeem.message')}
      confirmLabel={t('redeem.confirm', { points: format.points(gift.cost) })}
      cancelLabel={refusal ? t('common:close') : undefined}
      confirmDisabled={refusal !== undefined}
      loading={redeem.isPending || redeem.isSuccess}
      error={redeem.error}
      onConfirm={() => redeem.mutate(gift, { onSuccess: onClose })}
      onClose={onClose}
      onHidden={openRedemption}
    >
      <Card tone="neutral">
        <AmountRow label={t('balance')} amount={format.points(balance)} />
        <AmountRow label={t('redeem.cost')} amount={format.signedPoints(-gift.cost)} />
        {balanceAfter >= 0 && (
          <>
            <Divider />
            <AmountRow label={t('redeem.balanceAfter')} amount={format.points(balanceAfter)} />
          </>
        )}
      </Card>
    </ConfirmSheet>
  );
}
