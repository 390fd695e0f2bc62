import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStandIns, type StandIns } from '../../../../dev/standIns/createStandIns';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { invalidateRoots } from '../../../services/query/queryRoots';
import { useEventNotifications } from '../hooks/useEventNotifications';
import { useReminders } from '../hooks/useReminders';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

jest.useFakeTimers();

let standIns: StandIns;

function ScreenWithBackgroundTasks() {
  useEventNotifications();
  useReminders();
  return <NotificationSettingsScreen />;
}

const renderScreen = () => renderWithProviders(<ScreenWithBackgroundTasks />, { standIns });
const toggleSwitch = (name: RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('switch', { name })));
const emitResult = () =>
  act(async () =>
    standIns.pushChannel.emit({ id: 'e1', type: 'measurement_session.created', refId: 's1' }),
  );
const getReminderIds = () => standIns.notifications.reminders.map(reminder => reminder.id);

beforeEach(() => {
  standIns = createStandIns();
  standIns.api.on('GET /missions', () => ({ items: [] }));
});

describe('event notifications', () => {
  it('shows a result without any health value', async () => {
    await renderScreen();

    await emitResult();

    expect(standIns.notifications.displayed).toEqual([
      {
        id: 's1',
        title: 'Your result is ready',
        body: 'Tap to see your new measurement.',
        channel: { id: 'results', name: 'New results' },
        target: { type: 'measurementSession', id: 's1' },
      },
    ]);
  });

  it('shows nothing for a topic that is switched off', async () => {
    await renderScreen();

    await toggleSwitch(/New results/);
    await emitResult();

    expect(standIns.notifications.displayed).toEqual([]);
  });

  it('asks for the permission on the first event only', async () => {
    standIns.permissions.setRequestResult('notifications', 'requestable');
    const request = jest.spyOn(standIns.permissions, 'request');
    await renderScreen();

    await emitResult();
    await emitResult();

    expect(request).toHaveBeenCalledTimes(1);
    expect(standIns.notifications.displayed).toEqual([]);
  });
});

describe('reminders', () => {
  it('follows the water switch', async () => {
    await renderScreen();

    await toggleSwitch(/Drink water/);
    expect(getReminderIds()).toEqual(['water-10', 'water-14', 'water-18']);

    await toggleSwitch(/Drink water/);
    expect(getReminderIds()).toEqual([]);
  });

  it('cancels the points reminder once the mission is claimed', async () => {
    standIns.api.on('GET /missions', () => ({ items: [{ status: 'completed' }] }));
    const { queryClient } = await renderScreen();
    await waitFor(() => expect(getReminderIds()).toEqual(['unclaimed-points']));

    standIns.api.on('GET /missions', () => ({ items: [{ status: 'claimed' }] }));
    await act(() => invalidateRoots(queryClient, ['missions']));

    await waitFor(() => expect(getReminderIds()).toEqual([]));
  });
});

describe('permission', () => {
  it('explains a denial and links to the system settings', async () => {
    standIns.permissions.setRequestResult('notifications', 'blocked');
    await renderScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Allow notifications' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(screen.getByText('Notifications are off for Jaeda')).toBeOnTheScreen();
    expect(standIns.permissions.openSettingsCount).toBe(1);
  });
});
