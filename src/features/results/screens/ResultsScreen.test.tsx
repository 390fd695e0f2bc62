import { fireEvent, screen } from '@testing-library/react-native';
import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { buildSession } from '../../../../dev/testing/results';
import type { Schemas } from '../../../services/api/types';
import { ResultsScreen } from './ResultsScreen';

function renderResults(
  items: Schemas['MeasurementSession'][],
): ReturnType<typeof renderWithProviders> {
  const standIns = createStandIns();
  standIns.api.on('GET /measurement-sessions', () => ({ items, nextCursor: null }));
  return renderWithProviders(<ResultsScreen />, { standIns });
}

test('each month has one heading', async () => {
  await renderResults([
    buildSession({ id: 'a', measuredAt: '2025-03-10T09:00:00' }),
    buildSession({ id: 'b', measuredAt: '2025-03-01T00:30:00' }),
    buildSession({ id: 'c', measuredAt: '2024-03-20T09:00:00' }),
  ]);

  const headings = await screen.findAllByText(/^March \d+$/);

  expect(headings.map(heading => heading.props.children)).toEqual(['March 2025', 'March 2024']);
});

test('a long session without findings is summarized in one pill', async () => {
  const types = ['glucose', 'totalChol', 'bmi', 'stress'] as const;
  await renderResults([
    buildSession({
      advice: 'none',
      items: types.map(type => ({ type, value: 20, unit: '', band: 'normal' })),
    }),
  ]);

  expect(await screen.findByText('All in the normal range')).toBeOnTheScreen();
});

test('an empty list leads to the member code', async () => {
  const { navigationRef } = await renderResults([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Show member code' }));

  expect(navigationRef.getCurrentRoute()?.name).toBe('MemberCode');
});

test('a timeout shows its code and a retry that loads the list', async () => {
  const standIns = createStandIns();
  standIns.api.on('GET /measurement-sessions', () => {
    throw StubError.timeout();
  });
  await renderWithProviders(<ResultsScreen />, { standIns });
  await screen.findByText('timeout');
  standIns.api.on('GET /measurement-sessions', () => ({
    items: [buildSession()],
    nextCursor: null,
  }));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Blood pressure 150/95 · High')).toBeOnTheScreen();
});

test('a list of 2,000 results mounts only the visible cards', async () => {
  await renderResults(Array.from({ length: 2000 }, (_, index) => buildSession({ id: `${index}` })));

  expect((await screen.findAllByTestId('session-card')).length).toBeLessThan(40);
});
