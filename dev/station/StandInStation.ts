import { ApiError } from '../../src/services/api/ApiError';
import type { Schemas } from '../../src/services/api/types';
import type { TestAccount } from '../clients/accounts';

export interface UploadOptions {
  measuredAt?: Date | string;
  files?: File[];
}

type Items = Schemas['MeasurementInput'][];

/** Posts measurements with a station's API key, as a kiosk does. */
export class StandInStation {
  readonly id: string;
  readonly name: string;
  readonly apiKey: string;
  private readonly apiUrl: string;
  private lastMeasuredAtMs = 0;

  /** `station` is the response to a creation or key rotation, which alone has `apiKey`. */
  constructor(apiUrl: string, station: Schemas['OperatorStation']) {
    if (!station.apiKey) {
      throw new Error(`station ${station.id} has no apiKey`);
    }
    this.apiUrl = apiUrl;
    this.id = station.id;
    this.name = station.name;
    this.apiKey = station.apiKey;
  }

  /** Resolves to the measurement session's id, and rejects with ApiError. */
  async upload(memberCode: string, items: Items, options: UploadOptions = {}): Promise<string> {
    const { measuredAt = this.createTimestamp(), files = [] } = options;
    const payload: Schemas['StationUpload'] = {
      memberCode,
      stationId: this.id,
      measuredAt: new Date(measuredAt).toISOString(),
      items,
    };
    const response = await fetch(`${this.apiUrl}/station/upload`, {
      method: 'POST',
      headers: { 'X-Station-Key': this.apiKey },
      body: createBody(payload, files),
    });
    const body = await response.json();
    if (!response.ok) {
      throw new ApiError({ ...body, status: response.status });
    }
    return body.sessionId;
  }

  /** Issues a member code for `member` and uploads with it. */
  async uploadFor(member: TestAccount, items: Items, options?: UploadOptions): Promise<string> {
    const { code } = await member.api.post('/member-codes');
    return this.upload(code, items, options);
  }

  // The server treats an equal measuredAt as a repeat of the earlier upload.
  private createTimestamp(): Date {
    this.lastMeasuredAtMs = Math.max(Date.now(), this.lastMeasuredAtMs + 1);
    return new Date(this.lastMeasuredAtMs);
  }
}

function createBody(payload: Schemas['StationUpload'], files: File[]): Blob | FormData {
  if (files.length === 0) {
    return new Blob([JSON.stringify(payload)], { type: 'application/json' });
  }
  const form = new FormData();
  form.append('payload', JSON.stringify(payload));
  files.forEach(file => form.append('files', file));
  return form;
}
