import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { buildHome } from '../../../../dev/testing/home';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { buildScore, buildSession } from '../../../../dev/testing/results';
import type { Schemas } from '../../../services/api/types';
import { HomeScreen } from './HomeScreen';

function renderHome(
  overrides: Partial<Schemas['Home']> = {},
): ReturnType<typeof renderWithProviders> {
  const standIns = createStandIns();
  standIns.api.on('GET /home', () => buildHome(overrides));
  return renderWithProviders(<HomeScreen />, { standIns });
}

afterEach(() => jest.useRealTimers());

test('without data, Home asks to measure or pair a band', async () => {
  await renderHome();

  expect(await screen.findByText('Measure at a station or pair a band')).toBeOnTheScreen();
  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
  expect(screen.queryByTestId('metric-steps')).toBeNull();
});

test.each([
  [39, '3 years younger'],
  [42, 'Same as your age'],
  [43, '1 year older'],
])('a body age of %d at age 42 reads %j', async (bodyAge, expected) => {
  await renderHome({ score: buildScore({ index: 84, bodyAge }) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the metric cards show steps, heart rate and last sleep', async () => {
  await renderHome({
    stepCount: 7240,
    heartRate: { bpm: 88, measuredAt: new Date().toISOString() },
    lastSleep: { date: '2025-03-10', minutes: 526 },
  });

  expect(await screen.findByLabelText('Steps, 7,240')).toBeOnTheScreen();
  expect(screen.getByLabelText('Heart rate, 88 bpm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last sleep, 8h 46m')).toBeOnTheScreen();
});

test('the steps of an earlier day are not shown as today’s', async () => {
  await renderHome({ date: '2025-03-10', stepCount: 7240 });

  expect(await screen.findByLabelText('Steps, No data')).toBeOnTheScreen();
});

test('today’s steps follow the member’s time zone, not the offset of Date', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T07:00:00Z') });
  const standIns = createStandIns();
  standIns.api.on('GET /home', () => buildHome({ date: '2027-01-09', stepCount: 7240 }));

  await renderWithProviders(<HomeScreen />, { standIns, user: { timeZone: 'Pacific/Honolulu' } });

  expect(await screen.findByLabelText('Steps, 7,240')).toBeOnTheScreen();
});

test('the header shows the time since the last sync', async () => {
  await renderHome({ lastSyncAt: new Date(Date.now() - 150_000).toISOString() });

  expect(await screen.findByText('Synced 2 min ago')).toBeOnTheScreen();
});

test('a metric card opens Activity at its metric', async () => {
  const { navigationRef } = await renderHome({ stepCount: 7240 });

  fireEvent.press(await screen.findByTestId('metric-sleep'));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Activity',
    params: { metric: 'sleep' },
  });
});

test('the member code stays reachable when Home fails to load', async () => {
  await renderWithProviders(<HomeScreen />);
  await screen.findByText('We couldn’t load this');

  expect(screen.getByRole('button', { name: 'Show member code' })).toBeOnTheScreen();
});

test('offline, the loaded data stays under the banner', async () => {
  const { standIns } = await renderHome({ latestSession: buildSession() });
  await screen.findByText('City Hall Station');

  act(() => standIns.connectivity.setOnline(false));

  expect(screen.getByText('Offline. Showing saved data.')).toBeOnTheScreen();
  expect(screen.getByText('City Hall Station')).toBeOnTheScreen();
});
