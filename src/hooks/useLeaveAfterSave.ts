import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../components';

/** Leaves in an effect, because the discard guard is only released by the render after the save. */
export function useLeaveAfterSave(isSaved: boolean, message: string): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isSaved) {
      showToast({ tone: 'success', message });
      navigation.goBack();
    }
  }, [isSaved, message, navigation]);
}
