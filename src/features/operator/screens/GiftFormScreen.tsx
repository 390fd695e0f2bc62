import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipGroup, FormTextField } from '../../../components';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import type { RootScreenProps } from '../../../navigation/routes';
import { ActiveField, LabeledField, SegmentedField } from '../components/FormControls';
import { RecordFormScreen } from '../components/RecordFormScreen';
import { useOperatorMutation } from '../hooks/useOperatorMutation';
import { saveGift, type GiftInput } from '../service/operatorService';
import {
  createGiftSchema,
  createGiftValues,
  GIFT_CATEGORIES,
  STOCK_DIRECTIONS,
} from '../utils/giftForm';

export function GiftFormScreen({ route }: RootScreenProps<'OperatorGiftForm'>): ReactElement {
  const gift = route.params?.gift;
  const { t } = useTranslation('operator');
  const form = useForm({
    defaultValues: createGiftValues(gift),
    resolver: zodResolver(createGiftSchema(t, !gift)),
  });
  const { control } = form;
  const { field: categoryField } = useController({ control, name: 'category' });
  const mutation = useOperatorMutation(
    (api, input: GiftInput, idempotencyKey) => saveGift(api, gift, input, idempotencyKey),
    ['gifts'],
  );
  useLeaveAfterSave(mutation.isSuccess, t('saved'));

  return (
    <RecordFormScreen
      title={t(gift ? 'gifts.edit' : 'gifts.add')}
      form={form}
      record={gift}
      mutation={mutation}
      serverRules={{ stockDelta: { name: 'stock', message: t('gifts.stockRefused') } }}
      deactivationMessage={t('gifts.deactivation')}
    >
      <Card>
        <FormTextField control={control} name="name.ko" label={t('gifts.nameKo')} />
        <FormTextField control={control} name="name.en" label={t('gifts.nameEn')} />
        <LabeledField label={t('gifts.category')}>
          <ChipGroup>
            {GIFT_CATEGORIES.map(category => (
              <Chip
                key={category}
                role="radio"
                label={t(`gifts.categories.${category}`)}
                selected={categoryField.value === category}
                onPress={() => categoryField.onChange(category)}
              />
            ))}
          </ChipGroup>
        </LabeledField>
        <FormTextField
          control={control}
          name="cost"
          label={t('gifts.cost')}
          suffix={t('pointUnit')}
          keyboardType="number-pad"
        />
      </Card>
      <Card>
        {gift && (
          <SegmentedField
            control={control}
            name="stockDirection"
            label={t('gifts.currentStock', { stock: gift.stock })}
            options={STOCK_DIRECTIONS.map(value => ({
              value,
              label: t(`gifts.stockDirections.${value}`),
            }))}
          />
        )}
        <FormTextField
          control={control}
          name="stock"
          label={t(gift ? 'gifts.quantity' : 'gifts.stock')}
          hint={gift && t('gifts.quantityHint')}
          keyboardType="number-pad"
        />
      </Card>
      <ActiveField control={control} name="active" description={t('gifts.activeHint')} />
    </RecordFormScreen>
  );
}
