import { readBatteryLevel } from '../drivers/battery';
import { startScale } from '../drivers/scale';
import type { BodyProfile } from '../drivers/scaleConsent';
import type { ScaleUser } from '../protocol/userDataFrames';
import { createStoredValue } from '../store/storedValue';
import { DeviceLink } from './DeviceLink';
import { recordDeviceSync, type Device } from './deviceService';
import type { SyncContext } from './syncContext';
import type { WeighInRecorder } from './WeighInRecorder';

/** A scale is awake for only a few seconds, so the delay does not grow. */
const RETRY_DELAY_MS = 2_000;

export function createScaleLink(
  context: SyncContext,
  device: Device,
  profile: BodyProfile,
  recorder: WeighInRecorder,
): DeviceLink {
  const { account } = context;
  const storedUser = createStoredValue<ScaleUser | null>(
    account.store,
    `scaleUser.${device.bleId}`,
    null,
  );

  return new DeviceLink(context, device, {
    getRetryDelayMs: () => RETRY_DELAY_MS,
    async setUpConnection(connection) {
      await startScale(connection, {
        name: device.name,
        profile,
        user: storedUser.get(),
        onUserChange: storedUser.set,
        onWeighIn(weighIn, origin) {
          recorder.receive(weighIn, origin);
          if (origin === 'live') {
            recordDeviceSync(account, device.id, null);
          }
        },
      });
      recordDeviceSync(account, device.id, await readBatteryLevel(connection));
    },
  });
}
