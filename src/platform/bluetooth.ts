export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported' | 'unknown';

export interface Advertisement {
  bleId: string;
  name: string | null;
  /** Received signal strength in dBm. */
  rssi: number | null;
}

/** Both UUIDs are in the lowercase 128-bit form. */
export interface GattAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

/** Methods that return a function return the one that removes the listener. */
export interface GattConnection {
  hasCharacteristic(address: GattAddress): boolean;
  read(address: GattAddress): Promise<Uint8Array>;
  /** Resolves when the peripheral has acknowledged the write. */
  write(address: GattAddress, bytes: Uint8Array): Promise<void>;
  /** Delivers notifications and indications alike. */
  subscribe(address: GattAddress, onFrame: (frame: Uint8Array) => void): () => void;
  /** Calls `listener` at most once, whichever side closes the connection. */
  onDisconnect(listener: () => void): () => void;
  /** Never rejects, and does nothing on a closed connection. */
  disconnect(): Promise<void>;
}

export interface Bluetooth {
  /** Reports the current state, then every change. */
  watchState(listener: (state: BluetoothState) => void): () => void;
  /** Reports peripherals that advertise any of `serviceUuids`. One scan runs at a time. */
  scan(
    serviceUuids: string[],
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): () => void;
  /** Connects and discovers services. Rejects with `UnknownPeripheralError` or after a timeout. */
  connect(bleId: string): Promise<GattConnection>;
}

/** iOS assigns peripheral ids per phone, so an id stored by another phone resolves to nothing. */
export class UnknownPeripheralError extends Error {
  constructor(bleId: string) {
    super(`bleId ${bleId} is unknown to this phone`);
    this.name = 'UnknownPeripheralError';
  }
}
