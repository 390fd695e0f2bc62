import type { Schemas } from '../../src/services/api/types';
import type { MeasurementValues } from '../station/readings';

export interface EmailCode {
  recipient: string;
  code: string;
}

export interface ControlClient {
  listEmailCodes(): Promise<EmailCode[]>;
  signIn(email: string): Promise<Schemas['SignIn']>;
  uploadReading(memberCode: string, values: MeasurementValues): Promise<{ sessionId: string }>;
}

/** A client of dev/services/controlApi.ts, for the browser and for Node. */
export function createControlClient(previewUrl: string): ControlClient {
  async function sendRequest<Result>(path: string, body?: object): Promise<Result> {
    const response = await fetch(`${previewUrl}/control-api${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const result = await response.json();
    if (!response.ok) {
      throw new Error(result.message);
    }
    return result;
  }

  return {
    listEmailCodes: () => sendRequest('/messages'),
    signIn: email => sendRequest('/sign-ins', { email }),
    uploadReading: (memberCode, values) => sendRequest('/station-uploads', { memberCode, values }),
  };
}
