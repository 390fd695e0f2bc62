import { act } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DeviceSyncTask, sampleBatchKind, scaleReadingKind } from '../../src/features/devices';
import type { Schemas } from '../../src/services/api/types';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { renderWithProviders } from './renderWithProviders';

const UNSYNCED = { battery: null, lastSyncAt: null, pairedAt: '2027-01-01T00:00:00Z' };

export const PAIRED_BAND: Schemas['Device'] = {
  id: 'band-id',
  kind: 'band',
  bleId: 'simulated-band',
  name: 'Jaeda Band',
  ...UNSYNCED,
};
export const PAIRED_SCALE: Schemas['Device'] = {
  id: 'scale-id',
  kind: 'scale',
  bleId: 'simulated-scale',
  name: 'Body Scale 720',
  ...UNSYNCED,
};

/** Stand-ins with Bluetooth allowed, a band without records, and the device routes answered. */
export function createDeviceStandIns(pairedDevices: Schemas['Device'][] = []): StandIns {
  const standIns = createStandIns();
  const { api } = standIns;
  const devices = new Map(pairedDevices.map(device => [device.id, { ...device }]));
  standIns.permissions.setStatus('bluetooth', 'granted');
  standIns.bluetooth.band.eraseHistory();

  api.on('GET /devices', () => ({ items: [...devices.values()], nextCursor: null }));
  api.on('POST /devices', ({ body }) => {
    const device = {
      ...(body as Schemas['NewDevice']),
      ...UNSYNCED,
      id: `paired-${api.requests.length}`,
    };
    devices.set(device.id, device);
    return device;
  });
  api.on('PATCH /devices/{id}', ({ path, body }) =>
    Object.assign(devices.get(path.id) ?? {}, body),
  );
  api.on('DELETE /devices/{id}', ({ path }) => {
    devices.delete(path.id);
  });
  api.on('POST /device-samples', () => ({ acceptedCount: 0, rejected: [] }));
  api.on('POST /measurement-sessions', ({ body }) => body);
  api.on('GET /trends/{type}', () => ({ points: [] }));
  return standIns;
}

/** Requires Jest's fake timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders `element` beside the running sync, and lets the first sync finish. */
export async function renderWithDeviceSync(
  standIns: StandIns,
  element?: ReactNode,
): ReturnType<typeof renderWithProviders> {
  const result = await renderWithProviders(
    <>
      <DeviceSyncTask />
      {element}
    </>,
    { standIns, queueKinds: [sampleBatchKind, scaleReadingKind] },
  );
  // The device list arrives in the first pass, and the connection that it starts in the second.
  await advanceTime(10);
  await advanceTime(10);
  return result;
}

export function listUploadedSamples(
  { api }: StandIns,
  type: Schemas['SampleType'],
): Schemas['DeviceSample'][] {
  const batches = api.getBodies('POST /device-samples') as Schemas['DeviceSampleBatch'][];
  return batches.flatMap(batch => batch.samples).filter(sample => sample.type === type);
}
