import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { FieldError, Icon, PressableScale, Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDependencies } from '../../../platform/dependencies';
import type { ProfileForm } from '../hooks/useProfileForm';
import { getBirthDateRange } from '../utils/profileSchema';

/** The wheel opens near the middle of members' ages, to keep scrolling short. */
const INITIAL_PICKER_DATE = '1980-01-01';

export function BirthDateField({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const format = useFormatters();
  const styles = useStyles();
  const { DatePicker } = useDependencies();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { earliest, latest } = getBirthDateRange(new Date());
  const label = t('birthDate.label');
  const text = field.value ? format.date(field.value) : t('birthDate.placeholder');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function confirmDate(date: string): void {
    setIsPickerVisible(false);
    field.onChange(date);
  }

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <PressableScale
        aria-label={`${label}, ${text}`}
        pressedScale={0.98}
        onPress={openPicker}
        style={[styles.frame, fieldState.invalid && styles.invalidFrame]}
      >
        <Text color={field.value ? 'text' : 'muted'} style={styles.text}>
          {text}
        </Text>
        <Icon icon={Calendar} color="muted" />
      </PressableScale>
      <FieldError message={fieldState.error?.message} />
      <DatePicker
        isVisible={isPickerVisible}
        title={label}
        value={field.value || INITIAL_PICKER_DATE}
        minimumDate={earliest}
        maximumDate={latest}
        language={format.language}
        confirmLabel={t('common:done')}
        cancelLabel={t('common:cancel')}
        onConfirm={confirmDate}
        onCancel={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  field: { gap: 6 },
  frame: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalidFrame: {
    borderColor: tones.danger.text,
    boxShadow: `0px 0px 0px 1px ${tones.danger.text}`,
  },
  text: { flex: 1, fontSize: 17 },
}));
