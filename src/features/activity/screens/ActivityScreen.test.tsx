import { fireEvent, screen } from '@testing-library/react-native';
import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import type { ActivityDay } from '../utils/summaries';
import { ActivityScreen } from './ActivityScreen';

const DAYS: ActivityDay[] = [
  {
    date: '2027-01-04',
    stepCount: 9_000,
    sleepMinutes: 400,
    heartRate: { minimum: 54, maximum: 110, average: 70 },
  },
  { date: '2027-01-05', stepCount: null, sleepMinutes: null },
  {
    date: '2027-01-06',
    stepCount: 4_001,
    sleepMinutes: 526,
    sleepBand: 'normal',
    heartRate: { minimum: 60, maximum: 132, average: 80 },
  },
  { date: '2027-01-07', stepCount: null, sleepMinutes: null },
];

async function renderScreen(routeParams?: object) {
  const standIns = createStandIns();
  standIns.api.on('GET /activity', ({ query }) => ({
    stepGoal: 7_000,
    days: DAYS.filter(day => day.date >= String(query.from) && day.date <= String(query.to)),
  }));
  return renderWithProviders(<ActivityScreen />, { standIns, routeParams });
}

async function renderWeek(): Promise<void> {
  await renderScreen();
  fireEvent.press(screen.getByText('Week'));
  await screen.findByText('Daily average');
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-06T03:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('opens on today with the steps that remain to the goal', async () => {
  await renderScreen();
  expect(await screen.findByText('2,999 to go')).toBeOnTheScreen();
});

it('shows a sleep of 526 minutes as 8h 46m', async () => {
  await renderScreen();
  expect(await screen.findByText('8h 46m')).toBeOnTheScreen();
});

it('puts the requested metric first', async () => {
  await renderScreen({ metric: 'heartRate' });
  const [firstTitle] = await screen.findAllByText(/^(Steps|Last night|Heart rate)$/);
  expect(firstTitle).toHaveTextContent('Heart rate');
});

it('offers no day after today', async () => {
  await renderScreen();
  expect(await screen.findByRole('button', { name: 'Next day' })).toBeDisabled();
});

it('leads from an earlier day without data to Devices', async () => {
  const { navigationRef } = await renderScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Previous day' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Set up devices' }));
  expect(navigationRef.getCurrentRoute()?.name).toBe('Devices');
});

it('offers a retry after an error', async () => {
  const { standIns } = await renderScreen();
  standIns.api.on('GET /activity', () => Promise.reject(StubError.timeout()));
  fireEvent.press(screen.getByText('Week'));
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('a week', () => {
  it('averages only the days with steps', async () => {
    await renderWeek();
    expect(screen.getByText('6,501')).toBeOnTheScreen();
  });

  it('counts the days at the goal among those up to today', async () => {
    await renderWeek();
    expect(screen.getByText('1 of 3 days')).toBeOnTheScreen();
  });

  it('shows the lowest and highest heart rate', async () => {
    await renderWeek();
    expect(screen.getByText('54 – 132')).toBeOnTheScreen();
  });

  it('describes the step chart in text', async () => {
    await renderWeek();
    expect(screen.getByTestId('steps-chart')).toHaveAccessibleName(
      'Steps. Mon, 4 Jan: 9,000 steps. Wed, 6 Jan: 4,001 steps',
    );
  });
});
