import { act } from '@testing-library/react-native';
import { renderHookWithProviders } from '../../../dev/testing/renderWithProviders';
import { usePushConnection } from './usePushConnection';

describe('usePushConnection', () => {
  it('disconnects while offline, and registers again on reconnection', async () => {
    const { standIns } = await renderHookWithProviders(usePushConnection);

    await act(async () => standIns.connectivity.setOnline(false));
    expect(standIns.pushChannel.isRegistered).toBe(false);

    await act(async () => standIns.connectivity.setOnline(true));
    expect(standIns.pushChannel.isRegistered).toBe(true);
  });

  it.each([
    ['measurement_session.created', ['home', 'measurementSessions']],
    ['redemption.updated', ['home', 'redemptions']],
  ] as const)('on %s invalidates %j', async (type, expectedRoots) => {
    const { queryClient, standIns } = await renderHookWithProviders(usePushConnection);
    const roots = ['home', 'measurementSessions', 'redemptions', 'stations'];
    roots.forEach(root => queryClient.setQueryData([root], {}));

    await act(async () => standIns.pushChannel.emit({ id: 'event-1', type, refId: 'ref-1' }));

    expect(roots.filter(root => queryClient.getQueryState([root])?.isInvalidated)).toEqual(
      expectedRoots,
    );
  });
});
