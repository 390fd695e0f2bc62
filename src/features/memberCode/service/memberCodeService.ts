import type { ApiClient } from '../../../services/api/client';
import { readClocks, type ClockReading } from '../utils/validity';

export interface IssuedCode {
  code: string;
  validForSeconds: number;
  /** Taken before the request, so the countdown never outlasts the code. */
  requestedAt: ClockReading;
}

export async function issueMemberCode(api: ApiClient): Promise<IssuedCode> {
  const requestedAt = readClocks();
  const { code, validForSeconds } = await api.post('/member-codes');
  return { code, validForSeconds, requestedAt };
}
