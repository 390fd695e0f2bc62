import { encodeUint16, FrameError, FrameReader } from './bytes';

export const USER_OPCODE = { register: 0x01, consent: 0x02, response: 0x20 } as const;
export const USER_RESULT = {
  success: 0x01,
  invalidParameter: 0x03,
  failed: 0x04,
  notAuthorized: 0x05,
} as const;

/** What a multi-user scale requires before it sends a user's readings. */
export interface ScaleUser {
  userIndex: number;
  consentCode: number;
}

export interface UserResponse {
  requestOpcode: number;
  isSuccess: boolean;
  /** Present in the response to a successful registration. */
  userIndex: number | null;
}

export function encodeRegisterRequest(consentCode: number): Uint8Array {
  return Uint8Array.from([USER_OPCODE.register, ...encodeUint16(consentCode)]);
}

export function encodeConsentRequest({ userIndex, consentCode }: ScaleUser): Uint8Array {
  return Uint8Array.from([USER_OPCODE.consent, userIndex, ...encodeUint16(consentCode)]);
}

/** A response of the User Control Point (0x2A9F). */
export function parseUserResponse(frame: Uint8Array): UserResponse {
  const reader = new FrameReader(frame);
  const opcode = reader.readUint8();
  if (opcode !== USER_OPCODE.response) {
    throw new FrameError(`opcode is ${opcode}, expected ${USER_OPCODE.response}`);
  }
  const requestOpcode = reader.readUint8();
  const isSuccess = reader.readUint8() === USER_RESULT.success;
  const userIndex = isSuccess && requestOpcode === USER_OPCODE.register ? reader.readUint8() : null;
  return { requestOpcode, isSuccess, userIndex };
}

/** `birthDate` is `YYYY-MM-DD`; it is split as text so that it never passes through a time zone. */
export function encodeBirthDate(birthDate: string): Uint8Array {
  const [year = 0, month = 0, day = 0] = birthDate.split('-').map(Number);
  return Uint8Array.from([...encodeUint16(year), month, day]);
}

export function encodeSex(sex: 'm' | 'f'): Uint8Array {
  return Uint8Array.of(sex === 'm' ? 0 : 1);
}

export function encodeHeight(heightCm: number): Uint8Array {
  return Uint8Array.from(encodeUint16(Math.round(heightCm)));
}
