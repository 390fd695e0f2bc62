import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { buildMission, buildMissionBoard } from '../../../../dev/testing/missions';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { DAY_MS } from '../../../constants/time';
import { invalidateRoots } from '../../../services/query/queryRoots';
import { MissionIcon } from '../components/MissionIcon';
import { missionTapKind, type MissionTap } from '../service/missionTapKind';
import type { Mission } from '../utils/periods';
import { MissionsScreen } from './MissionsScreen';

// Each mission card renders one MissionIcon, so its calls count the renders of the cards.
jest.mock('../components/MissionIcon', () => ({ MissionIcon: jest.fn(() => null) }));

async function renderMissions(...items: Mission[]) {
  const standIns = createStandIns();
  standIns.api.on('GET /missions', () => buildMissionBoard({ items }));
  const context = await renderWithProviders(<MissionsScreen />, {
    standIns,
    queueKinds: [missionTapKind],
  });
  await screen.findByTestId('streak-card');
  return context;
}

function addGlass() {
  return act(async () => fireEvent.press(screen.getByText('+1 glass')));
}

afterEach(() => jest.useRealTimers());

test('a glass counts before the server answers', async () => {
  const { standIns } = await renderMissions(buildMission({ progress: 5 }));
  standIns.api.on('POST /water-taps', () => new Promise(() => {}));
  await addGlass();

  expect(await screen.findByText(/6 \/ 8/)).toBeOnTheScreen();
});

test('a glass renders only the water card again', async () => {
  const steps = buildMission({ id: 'steps', kind: 'steps', target: 7000 });
  const { standIns } = await renderMissions(steps, buildMission());
  standIns.api.on('POST /water-taps', () =>
    buildMissionBoard({ items: [steps, buildMission({ progress: 8, status: 'completed' })] }),
  );
  jest.mocked(MissionIcon).mockClear();
  await addGlass();
  await screen.findByText('Get 50 P');

  const renderedKinds = jest.mocked(MissionIcon).mock.calls.map(([{ mission }]) => mission.kind);
  expect(new Set(renderedKinds)).toEqual(new Set(['water']));
});

test('a queued glass that the server has already counted is not added again', async () => {
  const { standIns, queryClient } = await renderMissions(buildMission({ progress: 5 }));
  standIns.api.on('POST /water-taps', ({ body }) => {
    const items = [buildMission({ progress: 6, points: 60 })];
    standIns.api.on('GET /missions', () =>
      buildMissionBoard({ items, countedTapIds: [(body as MissionTap).id] }),
    );
    throw StubError.timeout();
  });
  await addGlass();
  await act(() => invalidateRoots(queryClient, ['missions']));

  expect(await screen.findByText('6 / 8 · 60 P')).toBeOnTheScreen();
});

test('a refused glass is taken back with a message', async () => {
  const { standIns } = await renderMissions(buildMission({ progress: 5 }));
  standIns.api.on('POST /water-taps', () => {
    throw new StubError(409, 'water_limit_reached');
  });
  await addGlass();

  expect(await screen.findByText('You can log up to 20 glasses a day.')).toBeOnTheScreen();
  expect(await screen.findByText(/5 \/ 8/)).toBeOnTheScreen();
});

test('offline past midnight, only the new day’s glasses count', async () => {
  jest.useFakeTimers();
  const { standIns } = await renderMissions(buildMission({ progress: 5 }));
  act(() => standIns.connectivity.setOnline(false));
  await addGlass();
  jest.setSystemTime(Date.now() + DAY_MS);
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  await addGlass();

  expect(await screen.findByText(/1 \/ 8/)).toBeOnTheScreen();
});

test('offline, claiming explains that it needs a connection', async () => {
  const { standIns } = await renderMissions(buildMission({ progress: 8, status: 'completed' }));
  act(() => standIns.connectivity.setOnline(false));
  fireEvent.press(screen.getByText('Get 50 P'));

  expect(await screen.findByText('Connect to the internet to get your points.')).toBeOnTheScreen();
});

test('an earlier period is claimed with its own start date', async () => {
  const { standIns } = await renderMissions(
    buildMission({ periodStart: '2027-01-08', isCurrent: false, status: 'completed' }),
  );
  standIns.api.on('POST /missions/{id}/claims', () => ({ pointsBalance: 50 }));
  await act(async () => fireEvent.press(screen.getByText('Get 50 P')));

  expect(standIns.api.getBodies('POST /missions/{id}/claims')).toEqual([
    { periodStart: '2027-01-08' },
  ]);
});
