import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, PressableScale, Sheet, Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { LANGUAGES } from '../../../i18n';
import { useChangeLanguage } from '../../profile';

interface LanguageSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function LanguageSheet({ visible, onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const currentLanguage = useFormatters().language;
  const changeLanguage = useChangeLanguage();

  return (
    <Sheet visible={visible} title={t('language')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('language')} style={styles.options}>
        {LANGUAGES.map(language => {
          const isSelected = language === currentLanguage;
          return (
            <PressableScale
              key={language}
              role="radio"
              aria-checked={isSelected}
              accessibilityLanguage={language}
              pressedScale={0.98}
              onPress={() => {
                changeLanguage(language);
                onClose();
              }}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Text variant="headline" color={isSelected ? 'primary' : 'text'}>
                {t(`common:languages.${language}`)}
              </Text>
              {isSelected && <Icon icon={Check} color="primary" />}
            </PressableScale>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  selectedOption: { backgroundColor: tones.primary.tint },
}));
