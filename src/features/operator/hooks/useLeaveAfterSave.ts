import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../../../components';
import { i18n } from '../../../i18n';

/** Leaves in an effect, because the discard guard is only released by the render after the save. */
export function useLeaveAfterSave(isSaved: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isSaved) {
      showToast({ tone: 'success', message: i18n.t('operator:saved') });
      navigation.goBack();
    }
  }, [isSaved, navigation]);
}
