import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStandIns, type StandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { buildReport } from '../../../../dev/testing/reports';
import type { Report } from '../service/reportService';
import { ReportScreen } from './ReportScreen';

function createStandInsWithReports(items: Report[]): StandIns {
  const standIns = createStandIns();
  standIns.api.on('GET /reports', () => ({ items, nextCursor: null }));
  standIns.api.on('GET /measurement-sessions', () => ({ items: [], nextCursor: null }));
  return standIns;
}

test('creating a link sends the chosen period and opens the link', async () => {
  const standIns = createStandInsWithReports([]);
  standIns.api.on('POST /reports', () => buildReport({ months: 12 }));
  const { navigationRef } = await renderWithProviders(<ReportScreen />, {
    standIns,
    extraRouteNames: ['ReportLink'],
  });

  fireEvent.press(await screen.findByText('12 months'));
  fireEvent.press(screen.getByRole('button', { name: 'Create link' }));

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('ReportLink'));
  expect(standIns.api.getBodies('POST /reports')).toEqual([{ months: 12 }]);
});

test('a cached link that has expired is not listed', async () => {
  const standIns = createStandInsWithReports([
    buildReport({ id: 'active', months: 3 }),
    buildReport({ id: 'expired', months: 12, expiresAt: '2020-01-01T00:00:00Z' }),
  ]);
  await renderWithProviders(<ReportScreen />, { standIns });

  expect(await screen.findByText('Last 3 months')).toBeOnTheScreen();
  expect(screen.queryByText('Last 12 months')).not.toBeOnTheScreen();
});

test('a link that was created despite a lost response is listed', async () => {
  const storedReports: Report[] = [];
  const standIns = createStandInsWithReports([]);
  standIns.api.on('GET /reports', () => ({ items: [...storedReports], nextCursor: null }));
  standIns.api.on('POST /reports', () => {
    storedReports.push(buildReport({ months: 6 }));
    throw StubError.network();
  });
  await renderWithProviders(<ReportScreen />, { standIns });

  fireEvent.press(await screen.findByRole('button', { name: 'Create link' }));

  expect(await screen.findByText('Last 6 months')).toBeOnTheScreen();
});

test('the limit of active links says what to do', async () => {
  const standIns = createStandInsWithReports([]);
  standIns.api.on('POST /reports', () => {
    throw new StubError(429, 'rate_limited');
  });
  await renderWithProviders(<ReportScreen />, { standIns });

  fireEvent.press(await screen.findByRole('button', { name: 'Create link' }));

  expect(
    await screen.findByText('You have too many active links. Turn one off, then try again.'),
  ).toBeOnTheScreen();
});

test('a member without results is told that the report is empty', async () => {
  await renderWithProviders(<ReportScreen />, { standIns: createStandInsWithReports([]) });

  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
});

test('offline, links stay listed and none can be created', async () => {
  const standIns = createStandInsWithReports([buildReport({ months: 3 })]);
  await renderWithProviders(<ReportScreen />, { standIns });
  await screen.findByText('Last 3 months');

  act(() => standIns.connectivity.setOnline(false));

  expect(screen.getByText('Last 3 months')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
});
