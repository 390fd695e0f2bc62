import { screen } from '@testing-library/react-native';
import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { RewardsScreen } from './RewardsScreen';

const NAME = { ko: '아메리카노', en: 'Americano' };

function renderRewards({ gifts = [] as object[], entries = [] as object[], tab = 'gifts' }) {
  const standIns = createStandIns();
  standIns.api.on('GET /gifts', () => ({ items: gifts, nextCursor: null }));
  standIns.api.on('GET /redemptions', () => ({ items: [], nextCursor: null }));
  standIns.api.on('GET /point-entries', () => ({ items: entries, nextCursor: null }));
  return renderWithProviders(<RewardsScreen />, {
    standIns,
    user: { pointsBalance: 2450 },
    routeParams: { tab },
  });
}

test.each([
  [{ cost: 3000, stock: 50 }, '550 to go'],
  [{ cost: 2000, stock: 8 }, '8 left'],
  [{ cost: 3000, stock: 0 }, 'Sold out'],
])('with 2,450 points, a gift with %j reads %j', async (fields, expected) => {
  await renderRewards({ gifts: [{ id: 'gift', name: NAME, category: 'cafe', ...fields }] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a ledger of 2,000 entries mounts only the visible rows', async () => {
  const entries = Array.from({ length: 2000 }, (_, index) => ({
    id: `entry-${index}`,
    delta: 100,
    reason: 'mission',
    title: NAME,
    createdAt: '2027-01-09T03:00:00Z',
  }));
  await renderRewards({ entries, tab: 'history' });

  expect((await screen.findAllByTestId('point-entry-row')).length).toBeLessThan(40);
});
