import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { buildSession } from '../../../../dev/testing/results';
import type { Schemas } from '../../../services/api/types';
import { SessionDetailScreen } from './SessionDetailScreen';

jest.useFakeTimers();

const FILE = {
  id: 'file-1',
  name: 'report.pdf',
  contentType: 'application/pdf',
  sizeBytes: 2_400_000,
  url: 'https://example.com/expired',
};

async function renderDetail(
  overrides: Partial<Schemas['MeasurementSession']> = {},
  pointCount = 2,
): ReturnType<typeof renderWithProviders> {
  const standIns = createStandIns();
  standIns.api.on('GET /measurement-sessions/{id}', () => buildSession(overrides));
  standIns.api.on('GET /trends/{type}', ({ path }) => ({
    from: '2024-09-10T12:00:00',
    to: '2025-03-10T12:00:00',
    unit: 'mmHg',
    points: Array.from({ length: pointCount }, (_, index) => ({
      measuredAt: new Date(2025, 0, 1, 12 + index).toISOString(),
      value: (path.type === 'systolic' ? 140 : 90) + (index % 10),
      band: 'high',
    })),
  }));
  const result = await renderWithProviders(<SessionDetailScreen />, {
    standIns,
    routeParams: { sessionId: 'session-1' },
  });
  // The chart's legend, or the message that replaces it.
  await screen.findByText(/Normal limit|No results in this period/);
  return result;
}

test('a reading shows its change since the previous result', async () => {
  await renderDetail();

  expect(await screen.findByText('Up 12/9 since 20 Feb')).toBeOnTheScreen();
});

test('both blood pressure values show their normal range', async () => {
  await renderDetail();

  expect(await screen.findByText('Normal 90–119')).toBeOnTheScreen();
  expect(screen.getByText('Normal below 80')).toBeOnTheScreen();
});

test('advice none shows no notice', async () => {
  await renderDetail({ advice: 'none' });
  await screen.findByText('150/95');

  expect(screen.queryByText('Consult a doctor')).toBeNull();
});

test('advice consult does not mention 119', async () => {
  await renderDetail({ advice: 'consult' });
  await screen.findByText('Consult a doctor');

  expect(screen.queryByText(/Call 119/)).toBeNull();
});

test('advice urgent offers to call 119', async () => {
  const { standIns } = await renderDetail({ advice: 'urgent' });

  fireEvent.press(await screen.findByRole('button', { name: 'Call 119' }));

  await waitFor(() => expect(standIns.links.openedUrls).toEqual(['tel:119']));
});

test.each([
  [0, 'No results in this period'],
  [1, 'Measure again to see your trend.'],
  [1000, 'The line shows the average of 1,000 results.'],
])('a trend of %d points says %j', async (pointCount, expected) => {
  await renderDetail({}, pointCount);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a trend has a text summary', async () => {
  await renderDetail();

  expect(
    await screen.findByLabelText(
      'Blood pressure: 2 results, from 140/90 mmHg on 1 Jan 2025 to 141/91 mmHg on 1 Jan 2025.',
    ),
  ).toBeOnTheScreen();
});

test('selecting a period requests both series for it', async () => {
  const { standIns } = await renderDetail();

  fireEvent.press(await screen.findByRole('tab', { name: '3 months' }));
  await screen.findByTestId('trend-chart');

  const requests = standIns.api.requests.filter(({ query }) => query.months === 3);
  expect(requests.map(({ path }) => path.type)).toEqual(['systolic', 'diastolic']);
});

test('a file opens by a newly signed URL', async () => {
  const { standIns } = await renderDetail({ files: [FILE] });
  const row = await screen.findByRole('button', { name: /report\.pdf/ });
  standIns.api.on('GET /measurement-sessions/{id}', () =>
    buildSession({ files: [{ ...FILE, url: 'https://example.com/fresh' }] }),
  );

  fireEvent.press(row);

  await waitFor(() => expect(standIns.links.openedUrls).toEqual(['https://example.com/fresh']));
});

test('a failed deletion shows its error in the confirm sheet', async () => {
  const { standIns } = await renderDetail();
  standIns.api.on('DELETE /measurement-sessions/{id}', () => {
    throw new StubError(503, 'service_unavailable');
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Delete this result' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('service_unavailable')).toBeOnTheScreen();
});

test('a deleted session says so', async () => {
  await renderWithProviders(<SessionDetailScreen />, { routeParams: { sessionId: 'deleted' } });

  expect(await screen.findByText('This result is no longer here')).toBeOnTheScreen();
});
