import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill, PressableScale } from '../../../components';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDependencies } from '../../../platform/dependencies';
import { applyLanguage } from '../../../store/language';

/** Names the other language in that language, for a reader who cannot read the current one. */
export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const { storage } = useDependencies();
  const otherLanguage = useFormatters().language === 'ko' ? 'en' : 'ko';

  return (
    <PressableScale
      accessibilityLanguage={otherLanguage}
      onPress={() => applyLanguage(storage.deviceStore, otherLanguage)}
      style={styles.target}
    >
      <Pill icon={Globe} tone="primary" label={t(`languages.${otherLanguage}`)} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
