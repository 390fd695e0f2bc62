import type { GattAddress, GattConnection } from '../../src/platform/bluetooth';

interface Characteristic {
  onRead?: () => number[];
  onWrite?: (bytes: Uint8Array) => void;
}

function formatAddress({ serviceUuid, characteristicUuid }: GattAddress): string {
  return `${serviceUuid}/${characteristicUuid}`;
}

/** A GATT server in memory that accepts one connection at a time. */
export class SimulatedPeripheral {
  isInRange = true;

  private readonly characteristics = new Map<string, Characteristic>();
  private readonly serviceUuids = new Set<string>();
  private frameListeners = new Map<string, Set<(frame: Uint8Array) => void>>();
  private disconnectListeners = new Set<() => void>();
  private connection: GattConnection | null = null;

  constructor(
    readonly bleId: string,
    readonly name: string,
    readonly rssi: number,
  ) {}

  get isConnected(): boolean {
    return this.connection !== null;
  }

  hasService(serviceUuid: string): boolean {
    return this.serviceUuids.has(serviceUuid);
  }

  addCharacteristic(address: GattAddress, characteristic: Characteristic = {}): void {
    this.characteristics.set(formatAddress(address), characteristic);
    this.serviceUuids.add(address.serviceUuid);
  }

  notify(address: GattAddress, frame: ArrayLike<number>): void {
    [...(this.frameListeners.get(formatAddress(address)) ?? [])].forEach(listener =>
      listener(Uint8Array.from(frame)),
    );
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) {
      this.closeConnection();
    }
  }

  openConnection(): GattConnection {
    this.closeConnection();
    const frameListeners = this.frameListeners;
    const disconnectListeners = this.disconnectListeners;
    const getCharacteristic = (address: GattAddress): Characteristic => {
      if (this.connection !== connection) {
        throw new Error(`peripheral ${this.bleId} is disconnected`);
      }
      return this.characteristics.get(formatAddress(address)) ?? {};
    };
    const connection: GattConnection = {
      hasCharacteristic: address => this.characteristics.has(formatAddress(address)),
      read: async address => {
        const { onRead } = getCharacteristic(address);
        if (!onRead) {
          throw new Error(`characteristic ${address.characteristicUuid} is not readable`);
        }
        return Uint8Array.from(onRead());
      },
      write: async (address, bytes) => {
        const { onWrite } = getCharacteristic(address);
        if (!onWrite) {
          throw new Error(`characteristic ${address.characteristicUuid} is not writable`);
        }
        onWrite(bytes);
      },
      subscribe: (address, onFrame) => {
        const listeners = frameListeners.get(formatAddress(address)) ?? new Set();
        frameListeners.set(formatAddress(address), listeners.add(onFrame));
        return () => listeners.delete(onFrame);
      },
      onDisconnect: listener => {
        disconnectListeners.add(listener);
        return () => disconnectListeners.delete(listener);
      },
      disconnect: async () => {
        if (this.connection === connection) {
          this.closeConnection();
        }
      },
    };
    this.connection = connection;
    this.handleConnect();
    return connection;
  }

  closeConnection(): void {
    if (this.connection === null) {
      return;
    }
    const listeners = [...this.disconnectListeners];
    this.connection = null;
    this.frameListeners = new Map();
    this.disconnectListeners = new Set();
    this.handleDisconnect();
    listeners.forEach(listener => listener());
  }

  protected handleConnect(): void {}

  protected handleDisconnect(): void {}
}
