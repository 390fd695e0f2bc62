import type { GattConnection } from '../../../platform/bluetooth';
import {
  encodeClockFrame,
  encodeHistoryRequest,
  encodeOwnerFrame,
  formatMemberHex,
  parseHistoryFrame,
  parseOwnerFrame,
  type BandSample,
} from '../protocol/bandFrames';
import { tryParseFrame } from '../protocol/bytes';
import { GATT } from '../protocol/gattAddresses';

const FRAME_TIMEOUT_MS = 10_000;
const CHUNK_RECORD_COUNT = 1_000;

export class BandOwnerMismatchError extends Error {
  constructor() {
    super('band owner differs from the signed-in member');
    this.name = 'BandOwnerMismatchError';
  }
}

export interface HistoryDownload {
  lastSequence: number;
  /** Records that start earlier are dropped: they may be another person's. */
  pairedAtMs: number;
  /** Must persist `samples` before `lastSequence`, so that a crash in between loses nothing. */
  storeChunk: (samples: BandSample[], lastSequence: number) => void;
}

export function hasHistoryService(connection: GattConnection): boolean {
  return connection.hasCharacteristic(GATT.bandHistoryRecord);
}

/** Sets the band's clock and makes `memberId` its owner. */
export async function claimBand(connection: GattConnection, memberId: string): Promise<void> {
  await connection.write(GATT.bandClock, encodeClockFrame(Date.now()));
  await connection.write(GATT.bandOwner, encodeOwnerFrame(memberId));
}

/** Sets the band's clock and returns the instant at which `memberId` paired it. */
export async function prepareBand(connection: GattConnection, memberId: string): Promise<number> {
  const readOwner = async () => parseOwnerFrame(await connection.read(GATT.bandOwner));
  await connection.write(GATT.bandClock, encodeClockFrame(Date.now()));
  let owner = await readOwner();
  if (owner === null) {
    // A factory reset erases the owner together with the records.
    await connection.write(GATT.bandOwner, encodeOwnerFrame(memberId));
    owner = await readOwner();
  }
  if (owner?.memberHex !== formatMemberHex(memberId)) {
    throw new BandOwnerMismatchError();
  }
  return owner.pairedAtMs;
}

/** Resolves with the end marker's sequence number. Received records are stored on failure too. */
function requestRecords(connection: GattConnection, download: HistoryDownload): Promise<number> {
  return new Promise((resolve, reject) => {
    let samples: BandSample[] = [];
    let receivedSequence: number | null = null;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;

    function storeSamples(): void {
      const chunk = samples;
      samples = [];
      if (receivedSequence !== null) {
        download.storeChunk(chunk, receivedSequence);
      }
    }

    function releaseListeners(): void {
      isSettled = true;
      clearTimeout(timeout);
      unsubscribe();
      removeDisconnectListener();
    }

    function settleRequest(outcome: number | Error): void {
      if (isSettled) {
        return;
      }
      releaseListeners();
      try {
        storeSamples();
        return typeof outcome === 'number' ? resolve(outcome) : reject(outcome);
      } catch (error) {
        reject(error);
      }
    }

    function restartTimeout(): void {
      clearTimeout(timeout);
      timeout = setTimeout(
        () => settleRequest(new Error(`no history frame within ${FRAME_TIMEOUT_MS} ms`)),
        FRAME_TIMEOUT_MS,
      );
    }

    function handleFrame(bytes: Uint8Array): void {
      const frame = tryParseFrame(parseHistoryFrame, bytes);
      if (frame === null || isSettled) {
        return;
      }
      // The first record may skip ahead, because a full band overwrites its oldest records.
      const expectedSequence =
        receivedSequence === null
          ? frame.sequence
          : receivedSequence + (frame.kind === 'end' ? 0 : 1);
      if (frame.sequence !== expectedSequence) {
        return settleRequest(
          new Error(`history sequence is ${frame.sequence}, expected ${expectedSequence}`),
        );
      }
      if (frame.kind === 'end') {
        return settleRequest(frame.sequence);
      }
      restartTimeout();
      receivedSequence = frame.sequence;
      if (frame.sample && frame.sample.startMs >= download.pairedAtMs) {
        samples.push(frame.sample);
      }
      if (samples.length >= CHUNK_RECORD_COUNT) {
        try {
          storeSamples();
        } catch (error) {
          releaseListeners();
          reject(error);
        }
      }
    }

    const unsubscribe = connection.subscribe(GATT.bandHistoryRecord, handleFrame);
    const removeDisconnectListener = connection.onDisconnect(() =>
      settleRequest(new Error('band disconnected during the history download')),
    );
    restartTimeout();
    connection
      .write(GATT.bandHistoryRequest, encodeHistoryRequest(download.lastSequence))
      .catch(settleRequest);
  });
}

/** Downloads the records after `download.lastSequence`. */
export async function downloadHistory(
  connection: GattConnection,
  download: HistoryDownload,
): Promise<void> {
  const endSequence = await requestRecords(connection, download);
  if (endSequence < download.lastSequence) {
    // The band restarted its numbering after a factory reset.
    download.storeChunk([], 0);
    await requestRecords(connection, { ...download, lastSequence: 0 });
  }
}
