import { act, screen } from '@testing-library/react-native';
import type { StandIns } from '../../../../dev/standIns/createStandIns';
import { buildHome } from '../../../../dev/testing/home';
import { buildMission, buildMissionBoard } from '../../../../dev/testing/missions';
import {
  advanceTime,
  createDeviceStandIns,
  PAIRED_BAND,
  renderWithDeviceSync,
} from '../../../../dev/testing/renderDevices';
import { buildSession } from '../../../../dev/testing/results';
import { Card } from '../../../components';
import { HomeScreen } from './HomeScreen';

// Every block of Home is a Card, so the calls of Card list the blocks that render.
jest.mock('../../../components/Card', () => ({
  Card: jest.fn(jest.requireActual('../../../components/Card').Card),
}));

jest.useFakeTimers({ now: new Date('2027-01-10T03:00:00Z') });

async function sendHeartRate({ bluetooth }: StandIns, bpm: number): Promise<void> {
  act(() => bluetooth.band.sendHeartRate(bpm));
  await advanceTime(100);
}

test('a live heart rate renders only its own card again', async () => {
  const standIns = createDeviceStandIns([PAIRED_BAND]);
  const missions = buildMissionBoard({ items: [buildMission()] });
  standIns.api.on('GET /home', () =>
    buildHome({ stepCount: 7240, latestSession: buildSession(), missions }),
  );
  await renderWithDeviceSync(standIns, <HomeScreen />);
  // The first rate of a minute is also uploaded, which refreshes Home.
  await sendHeartRate(standIns, 70);
  jest.mocked(Card).mockClear();

  await sendHeartRate(standIns, 88);

  expect(screen.getByLabelText('Heart rate, 88 bpm')).toBeOnTheScreen();
  expect(jest.mocked(Card).mock.calls.map(([{ testID }]) => testID)).toEqual(['metric-heartRate']);
});
