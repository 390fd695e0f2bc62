import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mars from 'lucide-react-native/icons/mars';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError, Icon, PressableScale, Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import type { ProfileForm } from '../hooks/useProfileForm';

const OPTIONS = [
  { sex: 'f', icon: Venus },
  { sex: 'm', icon: Mars },
] as const;

export function SexField({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'sex' });

  return (
    <View style={styles.field}>
      <Text variant="label">{t('sex.label')}</Text>
      <View role="radiogroup" aria-label={t('sex.label')} style={styles.tiles}>
        {OPTIONS.map(({ sex, icon }) => {
          const isSelected = field.value === sex;
          return (
            <PressableScale
              key={sex}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(sex)}
              style={[
                styles.tile,
                isSelected && styles.selectedTile,
                fieldState.invalid && styles.invalidTile,
              ]}
            >
              <Icon icon={icon} size={26} color={isSelected ? 'primary' : 'muted'} />
              <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
                {t(`sex.${sex}`)}
              </Text>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon icon={CircleCheck} color="primary" />
                </View>
              )}
            </PressableScale>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  field: { gap: 6 },
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: tones.primary.tint,
    boxShadow: `0px 0px 0px 1px ${colors.primary}`,
  },
  invalidTile: {
    borderColor: tones.danger.text,
    boxShadow: `0px 0px 0px 1px ${tones.danger.text}`,
  },
  checkMark: { position: 'absolute', top: 10, right: 10 },
}));
