import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../../components';
import { spacing } from '../../../constants/theme';
import type { ProfileForm } from '../hooks/useProfileForm';
import { BirthDateField } from './BirthDateField';
import { SexField } from './SexField';

export function ProfileFields({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <View style={styles.fields}>
      <BirthDateField control={control} />
      <SexField control={control} />
      <FormTextField
        control={control}
        name="heightCm"
        label={t('height.label')}
        suffix="cm"
        inputMode="decimal"
        enterKeyHint="done"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
});
