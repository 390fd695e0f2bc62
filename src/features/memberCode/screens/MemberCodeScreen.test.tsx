import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { MemberCodeScreen } from './MemberCodeScreen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderMemberCode({ isOnline = true } = {}): ReturnType<typeof renderWithProviders> {
  const standIns = createStandIns();
  const codes = ['48201937', '11112222'];
  // An `expiresAt` in the past is what a phone whose clock is ahead sees.
  standIns.api.on('POST /member-codes', () => ({
    code: codes.shift(),
    expiresAt: '2020-01-01T00:00:00Z',
    validForSeconds: 300,
  }));
  standIns.connectivity.setOnline(isOnline);
  return renderWithProviders(<MemberCodeScreen />, { standIns });
}

/** Moves the wall clock alone, as a suspended app sees it, then lets one countdown tick run. */
async function skipSeconds(secondCount: number): Promise<void> {
  jest.setSystemTime(Date.now() + (secondCount - 1) * 1000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('the countdown follows elapsed time and not expiresAt', async () => {
  await renderMemberCode();
  await screen.findByText('4820 1937');

  await skipSeconds(72);

  expect(screen.getByText('New code in 3:48')).toBeOnTheScreen();
});

test('an expired code is replaced', async () => {
  await renderMemberCode();
  await screen.findByText('4820 1937');

  await skipSeconds(300);

  expect(await screen.findByText('1111 2222')).toBeOnTheScreen();
});

test('the refresh button replaces the code', async () => {
  await renderMemberCode();
  await screen.findByText('4820 1937');

  fireEvent.press(screen.getByRole('button', { name: 'Get a new code' }));

  expect(await screen.findByText('1111 2222')).toBeOnTheScreen();
});

test('offline, a message shows until the connection returns', async () => {
  const { standIns } = await renderMemberCode({ isOnline: false });
  await screen.findByText('You need a connection for a member code');

  act(() => standIns.connectivity.setOnline(true));

  expect(await screen.findByText('4820 1937')).toBeOnTheScreen();
});

test('offline, an issued code stays only until it expires', async () => {
  const { standIns } = await renderMemberCode();
  await screen.findByText('4820 1937');
  act(() => standIns.connectivity.setOnline(false));

  await skipSeconds(299);
  expect(screen.getByText('4820 1937')).toBeOnTheScreen();
  await skipSeconds(1);

  expect(await screen.findByText('You need a connection for a member code')).toBeOnTheScreen();
});

test('a refused renewal shows its error in place of the expired code', async () => {
  const { standIns } = await renderMemberCode();
  await screen.findByText('4820 1937');
  standIns.api.on('POST /member-codes', () => {
    throw new StubError(429, 'rate_limited');
  });

  await skipSeconds(300);

  expect(await screen.findByText('rate_limited')).toBeOnTheScreen();
  expect(screen.queryByText('4820 1937')).toBeNull();
});

test('an arrived result can be opened', async () => {
  const { standIns, navigationRef } = await renderMemberCode();
  await screen.findByText('4820 1937');

  act(() =>
    standIns.pushChannel.emit({
      id: 'event-1',
      type: 'measurement_session.created',
      refId: 'session-1',
    }),
  );
  fireEvent.press(screen.getByRole('button', { name: 'View result' }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'SessionDetail',
    params: { sessionId: 'session-1' },
  });
});
