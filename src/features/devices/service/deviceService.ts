import type { Advertisement } from '../../../platform/bluetooth';
import type { Account } from '../../../services/account/account';
import { hasErrorCode, ignoreNotFound } from '../../../services/api/ApiError';
import { limits } from '../../../services/api/limits.gen';
import type { Schemas } from '../../../services/api/types';
import { invalidateRoots } from '../../../services/query/queryRoots';
import { claimBand, hasHistoryService } from '../drivers/bandHistory';
import type { DeviceKind } from '../store/deviceStore';
import type { SyncContext } from './syncContext';

export type Device = Schemas['Device'];

export interface NamedAdvertisement extends Advertisement {
  name: string;
}

export const DEVICES_QUERY_KEY = ['devices'] as const;

export async function fetchDevices({ api }: Account): Promise<Device[]> {
  return (await api.get('/devices')).items;
}

function updateCachedDevices(
  { queryClient }: Account,
  update: (devices: Device[]) => Device[],
): void {
  queryClient.setQueryData<Device[]>(DEVICES_QUERY_KEY, devices => devices && update(devices));
}

async function takeOwnershipOfBand(
  { account, bluetooth }: SyncContext,
  bleId: string,
): Promise<void> {
  const connection = await bluetooth.connect(bleId);
  try {
    if (hasHistoryService(connection)) {
      await claimBand(connection, account.userId);
    }
  } finally {
    await connection.disconnect();
  }
}

/** A scale is not contacted here: it may already be asleep, and its link registers the member. */
export async function pairDevice(
  context: SyncContext,
  kind: DeviceKind,
  { bleId, name }: NamedAdvertisement,
): Promise<void> {
  const { account } = context;
  if (kind === 'band') {
    await takeOwnershipOfBand(context, bleId);
  }
  const body = { kind, bleId, name: name.slice(0, limits.NewDevice.name.maxLength) };
  const device = await account.api.post('/devices', { body });
  await account.queryClient.cancelQueries({ queryKey: DEVICES_QUERY_KEY });
  updateCachedDevices(account, devices => [
    ...devices.filter(other => other.kind !== kind),
    device,
  ]);
}

export async function unpairDevice(account: Account, id: string): Promise<void> {
  await ignoreNotFound(account.api.delete('/devices/{id}', { path: { id } }));
  await account.queryClient.cancelQueries({ queryKey: DEVICES_QUERY_KEY });
  updateCachedDevices(account, devices => devices.filter(device => device.id !== id));
}

/** Shows the sync at once. A failed request is not queued, because the next sync supersedes it. */
export async function recordDeviceSync(
  account: Account,
  id: string,
  battery: number | null,
): Promise<void> {
  const body = { lastSyncAt: new Date().toISOString(), ...(battery === null ? {} : { battery }) };
  updateCachedDevices(account, devices =>
    devices.map(device => (device.id === id ? { ...device, ...body } : device)),
  );
  try {
    await account.api.patch('/devices/{id}', { path: { id }, body });
    invalidateRoots(account.queryClient, ['home']);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      invalidateRoots(account.queryClient, ['devices']);
    }
  }
}
