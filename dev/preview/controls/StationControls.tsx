import { useState, type ReactElement } from 'react';
import axios from 'axios';
import { createApiClient } from '../../../src/services/api/client';
import type { StandIns } from '../../standIns/createStandIns';
import { READINGS, type MeasurementValues } from '../../station/readings';
import { controlClient } from './controlClient';
import { ActionButton, ControlGroup, type ControlProps } from './parts';

async function issueMemberCode({ config, tokenStore }: StandIns): Promise<string> {
  const credentials = await tokenStore.load();
  if (!credentials) {
    throw new Error('Sign in first, or type a member code.');
  }
  const { apiUrl } = config;
  const api = createApiClient({
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    token: credentials.token,
  });
  return (await api.post('/member-codes')).code;
}

export function StationControls({ standIns }: ControlProps): ReactElement {
  const [typedCode, setTypedCode] = useState('');

  async function uploadReading(values: MeasurementValues) {
    const memberCode = typedCode.replace(/\s/g, '') || (await issueMemberCode(standIns));
    await controlClient.uploadReading(memberCode, values);
    return 'The station uploaded the result.';
  }

  return (
    <ControlGroup title="Station">
      <input
        type="text"
        aria-label="Member code"
        placeholder="Member code (empty: the signed-in member)"
        value={typedCode}
        onChange={event => setTypedCode(event.target.value)}
      />
      <ActionButton label="Post 150/95" onClick={() => uploadReading(READINGS.high)} />
      <ActionButton label="Post 185/122" onClick={() => uploadReading(READINGS.urgent)} />
      <ActionButton label="Post a full check-up" onClick={() => uploadReading(READINGS.checkup)} />
    </ControlGroup>
  );
}
