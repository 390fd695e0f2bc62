import type { ReactElement, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup, SegmentedTabs, SwitchRow, Text } from '../../../components';
import { spacing } from '../../../constants/theme';

interface FieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

export function LabeledField({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
    </View>
  );
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FieldProps<Values, Output, string> & {
  label: string;
  options: { value: string; label: string }[];
}): ReactElement {
  const { field } = useController({ control, name });
  return (
    <LabeledField label={label}>
      <SegmentedTabs
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </LabeledField>
  );
}

export function ActiveField<Values extends FieldValues, Output>({
  control,
  name,
  description,
}: FieldProps<Values, Output, boolean> & { description: string }): ReactElement {
  const { t } = useTranslation('operator');
  const { field } = useController({ control, name });
  return (
    <ListGroup>
      <SwitchRow
        title={t('active')}
        subtitle={description}
        value={field.value}
        onValueChange={field.onChange}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
