import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, showErrorToast, Text } from '../../../components';
import { useDependencies } from '../../../platform/dependencies';
import type { Schemas } from '../../../services/api/types';

const EMERGENCY_URL = 'tel:119';

export function AdviceNotice({ advice }: { advice: Schemas['Advice'] }): ReactElement | null {
  const { t } = useTranslation(['results', 'reports']);
  const navigation = useNavigation();
  const { links } = useDependencies();

  if (advice === 'none') {
    return null;
  }
  const isUrgent = advice === 'urgent';
  return (
    <Notice
      tone="danger"
      icon={isUrgent ? Siren : Stethoscope}
      title={t('consultDoctor')}
      message={t(`advice.${advice}`)}
      testID="advice-notice"
    >
      {isUrgent && (
        <>
          <Text variant="bodyStrong">{t('advice.urgentSteps')}</Text>
          <Button
            label={t('advice.call')}
            icon={Phone}
            variant="destructive"
            size="small"
            onPress={() => links.openUrl(EMERGENCY_URL).catch(showErrorToast)}
          />
        </>
      )}
      <Button
        label={t('reports:title')}
        icon={FileText}
        variant="surface"
        size="small"
        onPress={() => navigation.navigate('Report')}
      />
    </Notice>
  );
}
