import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createStandIns, type StandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { buildUser } from '../../../../dev/testing/users';
import { defineQueueKind } from '../../../services/queue/queueKind';
import { SettingsScreen } from './SettingsScreen';

jest.useFakeTimers();

const tapKind = defineQueueKind({ name: 'tap', send: async (_api, id: string) => id });
const buildRedemption = (status: string, en: string) => ({ status, giftName: { ko: '선물', en } });

let standIns: StandIns;

const pressRow = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const getSheetButton = (name: string) =>
  within(screen.getByTestId('confirm-sheet')).getByRole('button', { name });

beforeEach(() => {
  standIns = createStandIns();
  standIns.api.on('GET /redemptions', () => ({ items: [], nextCursor: null }));
});

describe('operator console row', () => {
  it.each([
    ['member', 0],
    ['operator', 1],
  ] as const)('for role %s appears %i times', async (role, expectedCount) => {
    await renderWithProviders(<SettingsScreen />, { standIns, user: { role } });

    expect(screen.queryAllByText('Operator console')).toHaveLength(expectedCount);
  });
});

describe('sign-out', () => {
  it('names the unsent entries, and erases them only after confirmation', async () => {
    standIns.connectivity.setOnline(false);
    const { account } = await renderWithProviders(<SettingsScreen />, {
      standIns,
      queueKinds: [tapKind],
    });
    await act(async () => ['a', 'b'].forEach(id => account.queue.enqueue(tapKind, id)));

    await pressRow('Sign out');
    expect(screen.getByText('2 entries haven’t been sent yet')).toBeOnTheScreen();
    expect(account.store.getAllKeys()).toEqual(
      expect.arrayContaining(['user', 'queue.1', 'queue.2']),
    );

    await act(async () => fireEvent.press(getSheetButton('Discard and sign out')));
    expect(standIns.storage.backingStore.getAllKeys()).toEqual([]);
  });
});

describe('account deletion', () => {
  it('names the current points and the pending gifts of every page', async () => {
    standIns.api.on('GET /me', () => buildUser({ pointsBalance: 2450 }));
    standIns.api.on('GET /redemptions', ({ query }) =>
      query.cursor
        ? { items: [buildRedemption('requested', 'Movie ticket')], nextCursor: null }
        : {
            items: [buildRedemption('requested', 'Americano'), buildRedemption('fulfilled', 'Tea')],
            nextCursor: 'page-2',
          },
    );
    await renderWithProviders(<SettingsScreen />, { standIns, user: { pointsBalance: 0 } });

    await pressRow('Delete account');

    expect(await screen.findByText('2,450 P')).toBeOnTheScreen();
    expect(screen.getByText('2 pending gifts will be cancelled')).toBeOnTheScreen();
    expect(screen.getByText('Americano, Movie ticket')).toBeOnTheScreen();
  });

  it('needs the acknowledgement', async () => {
    await renderWithProviders(<SettingsScreen />, { standIns });
    await pressRow('Delete account');
    const acknowledgement = await screen.findByRole('checkbox');
    expect(getSheetButton('Delete my account')).toBeDisabled();

    fireEvent.press(acknowledgement);

    await waitFor(() => expect(getSheetButton('Delete my account')).toBeEnabled());
  });

  it('stays signed in and shows the error when the request fails', async () => {
    standIns.api.on('DELETE /me', () => {
      throw new StubError(503, 'service_unavailable');
    });
    await renderWithProviders(<SettingsScreen />, { standIns });
    await pressRow('Delete account');
    fireEvent.press(await screen.findByRole('checkbox'));

    fireEvent.press(getSheetButton('Delete my account'));

    expect(await screen.findByText('service_unavailable')).toBeOnTheScreen();
    expect(await standIns.tokenStore.load()).toMatchObject({ token: 'test-token' });
  });
});
