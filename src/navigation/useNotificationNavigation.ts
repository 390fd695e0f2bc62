import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../platform/dependencies';

/** Opens the screen of a pressed notification. Must be used inside a member screen. */
export function useNotificationNavigation(): void {
  const { notifications } = useDependencies();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.subscribeToPresses(target => {
        switch (target.type) {
          case 'measurementSession':
            return navigation.navigate('SessionDetail', { sessionId: target.id });
          case 'redemption':
            return navigation.navigate('RedemptionDetail', { redemptionId: target.id });
          case 'missions':
            return navigation.navigate('Tabs', { screen: 'Missions' }, { pop: true });
        }
      }),
    [navigation, notifications],
  );
}
