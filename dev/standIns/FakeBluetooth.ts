import {
  UnknownPeripheralError,
  type Advertisement,
  type Bluetooth,
  type BluetoothState,
  type GattConnection,
} from '../../src/platform/bluetooth';
import { SimulatedBand } from './SimulatedBand';
import type { SimulatedPeripheral } from './SimulatedPeripheral';
import { SimulatedScale } from './SimulatedScale';

const ADVERTISING_INTERVAL_MS = 500;

/** A radio with a simulated band and scale in range. */
export class FakeBluetooth implements Bluetooth {
  readonly band = new SimulatedBand();
  readonly scale = new SimulatedScale();
  readonly peripherals: SimulatedPeripheral[] = [this.band, this.scale];
  state: BluetoothState = 'on';

  private readonly stateListeners = new Set<(state: BluetoothState) => void>();

  setState(state: BluetoothState): void {
    this.state = state;
    this.stateListeners.forEach(listener => listener(state));
    if (state !== 'on') {
      this.peripherals.forEach(peripheral => peripheral.closeConnection());
    }
  }

  watchState(listener: (state: BluetoothState) => void): () => void {
    this.stateListeners.add(listener);
    listener(this.state);
    return () => this.stateListeners.delete(listener);
  }

  scan(
    serviceUuids: string[],
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): () => void {
    const timer = setInterval(() => {
      if (this.state !== 'on') {
        clearInterval(timer);
        return onError(new Error(`Bluetooth state is ${this.state}, expected on`));
      }
      this.peripherals
        .filter(
          peripheral =>
            peripheral.isInRange && serviceUuids.some(uuid => peripheral.hasService(uuid)),
        )
        .forEach(({ bleId, name, rssi }) => onAdvertisement({ bleId, name, rssi }));
    }, ADVERTISING_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  async connect(bleId: string): Promise<GattConnection> {
    const peripheral = this.peripherals.find(candidate => candidate.bleId === bleId);
    if (!peripheral) {
      throw new UnknownPeripheralError(bleId);
    }
    if (this.state !== 'on' || !peripheral.isInRange) {
      throw new Error(`connection to bleId ${bleId} timed out`);
    }
    return peripheral.openConnection();
  }
}
