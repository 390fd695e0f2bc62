import { act } from '@testing-library/react-native';
import { renderHookWithProviders } from '../../dev/testing/renderWithProviders';
import { useNotificationNavigation } from './useNotificationNavigation';

describe('useNotificationNavigation', () => {
  it.each([
    [{ type: 'measurementSession', id: 's1' }, 'SessionDetail', { sessionId: 's1' }],
    [{ type: 'redemption', id: 'r1' }, 'RedemptionDetail', { redemptionId: 'r1' }],
    [{ type: 'missions' }, 'Tabs', { screen: 'Missions' }],
  ] as const)('opens target %j as %s', async (target, name, params) => {
    const { navigationRef, standIns } = await renderHookWithProviders(useNotificationNavigation);

    await act(async () => standIns.notifications.press({ id: 'notification-1', target }));

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
  });
});
