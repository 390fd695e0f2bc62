import { act, screen } from '@testing-library/react-native';
import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import type { Schemas } from '../../../services/api/types';
import { RedemptionDetailScreen } from './RedemptionDetailScreen';
import { RewardsScreen } from './RewardsScreen';

const REQUESTED: Schemas['Redemption'] = {
  id: 'redemption',
  giftId: 'gift',
  giftName: { ko: '아메리카노', en: 'Americano' },
  giftCategory: 'cafe',
  cost: 1000,
  status: 'requested',
  createdAt: '2027-01-09T03:00:00Z',
  fulfilledAt: null,
  cancelledAt: null,
  fulfillmentNote: null,
};

test('offline, a voucher that only the list has loaded replaces the cached request', async () => {
  const standIns = createStandIns();
  standIns.api.on('GET /redemptions/{id}', () => REQUESTED);
  standIns.api.on('GET /redemptions', () => ({
    items: [{ ...REQUESTED, status: 'fulfilled', fulfillmentNote: 'CAFE-1234' }],
    nextCursor: null,
  }));
  await renderWithProviders(<RedemptionDetailScreen />, {
    standIns,
    routeParams: { redemptionId: 'redemption', tab: 'redemptions' },
  });
  await screen.findByText('Getting it ready');
  screen.rerender(<RewardsScreen />);
  await screen.findByText('Ready');

  act(() => standIns.connectivity.setOnline(false));
  screen.rerender(<RedemptionDetailScreen />);

  expect(await screen.findByText('CAFE-1234')).toBeOnTheScreen();
});
