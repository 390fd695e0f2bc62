import { useReducer, useState, type ReactElement } from 'react';
import type { HealthStoreAvailability } from '../../../src/platform/healthStore';
import { ActionButton, ControlGroup, Toggle, type ControlProps } from './parts';

const AVAILABILITY_LABELS: Record<HealthStoreAvailability, string> = {
  available: 'Available',
  updateRequired: 'Update required',
  unavailable: 'Unavailable',
};

/** Returns a function that changes a stand-in and renders its new state. */
function useStandInChange(): (change: () => unknown) => void {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  return change => {
    change();
    rerender();
  };
}

export function BluetoothControls({ standIns: { bluetooth } }: ControlProps): ReactElement {
  const { band, scale } = bluetooth;
  const applyChange = useStandInChange();
  const [weightKg, setWeightKg] = useState('71.2');
  const describeDelivery = (isConnected: boolean) =>
    isConnected ? 'Sent to the app.' : 'Stored until the device is connected in Devices.';

  return (
    <ControlGroup title="Band and scale">
      <ActionButton
        label="Walk 2,400 steps"
        onClick={() => {
          band.walk(2_400);
          return describeDelivery(band.isConnected);
        }}
      />
      <ActionButton
        label="Sleep a night, until 07:40"
        onClick={() => {
          band.sleepNight();
          return describeDelivery(band.isConnected);
        }}
      />
      <label className="control-row">
        Weight in kg
        <input
          type="number"
          min={1}
          max={300}
          step={0.1}
          value={weightKg}
          onChange={event => setWeightKg(event.target.value)}
        />
      </label>
      <ActionButton
        label="Step on the scale"
        onClick={() => {
          scale.weigh({ weightKg: Number(weightKg) });
          return describeDelivery(scale.isConnected);
        }}
      />
      <Toggle
        label="Bluetooth off"
        checked={bluetooth.state === 'off'}
        onChange={isOff => applyChange(() => bluetooth.setState(isOff ? 'off' : 'on'))}
      />
      <Toggle
        label="Devices out of range"
        checked={!band.isInRange}
        onChange={isAway =>
          applyChange(() =>
            bluetooth.peripherals.forEach(peripheral => peripheral.setInRange(!isAway)),
          )
        }
      />
    </ControlGroup>
  );
}

export function HealthStoreControls({ standIns: { healthStore } }: ControlProps): ReactElement {
  const applyChange = useStandInChange();

  return (
    <ControlGroup title="Health store (read at the next sync)">
      <ActionButton
        label="Walk 1,500 steps with the phone"
        onClick={() => {
          healthStore.addSteps(1_500);
          healthStore.addHeartRate(96);
          return 'Added. Open Devices to sync.';
        }}
      />
      <label className="control-row">
        Availability
        <select
          value={healthStore.availability}
          onChange={event =>
            applyChange(
              () => (healthStore.availability = event.target.value as HealthStoreAvailability),
            )
          }
        >
          {Object.entries(AVAILABILITY_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <Toggle
        label="Deny access"
        checked={!healthStore.isAccessAllowed}
        onChange={isDenied => applyChange(() => (healthStore.isAccessAllowed = !isDenied))}
      />
      <Toggle
        label="Apple Health"
        checked={healthStore.provider === 'healthKit'}
        onChange={isApple =>
          applyChange(() => (healthStore.provider = isApple ? 'healthKit' : 'healthConnect'))
        }
      />
    </ControlGroup>
  );
}
