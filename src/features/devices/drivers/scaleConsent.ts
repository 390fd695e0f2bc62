import type { GattConnection } from '../../../platform/bluetooth';
import { tryParseFrame } from '../protocol/bytes';
import { GATT } from '../protocol/gattAddresses';
import {
  encodeBirthDate,
  encodeConsentRequest,
  encodeHeight,
  encodeRegisterRequest,
  encodeSex,
  parseUserResponse,
  USER_OPCODE,
  type ScaleUser,
} from '../protocol/userDataFrames';

const REGISTRATION_TIMEOUT_MS = 10_000;
const CONSENT_CODE_COUNT = 10_000;

export interface BodyProfile {
  birthDate: string;
  sex: 'm' | 'f';
  heightCm: number;
}

export interface ConsentOptions {
  profile: BodyProfile;
  user: ScaleUser | null;
  /** Receives the new user after a registration, and null when the scale no longer knows `user`. */
  onUserChange: (user: ScaleUser | null) => void;
}

export class ScaleRegistrationError extends Error {
  constructor(reason: string) {
    super(`scale user registration failed: ${reason}`);
    this.name = 'ScaleRegistrationError';
  }
}

async function writeProfile(connection: GattConnection, profile: BodyProfile): Promise<void> {
  const fields = [
    [GATT.userBirthDate, encodeBirthDate(profile.birthDate)],
    [GATT.userSex, encodeSex(profile.sex)],
    [GATT.userHeight, encodeHeight(profile.heightCm)],
  ] as const;
  for (const [address, bytes] of fields) {
    if (connection.hasCharacteristic(address)) {
      await connection.write(address, bytes);
    }
  }
}

/**
 * Registers the member on a multi-user scale if needed, and gives consent. The subscription to the
 * control point ends with the connection.
 */
export async function giveConsent(
  connection: GattConnection,
  options: ConsentOptions,
): Promise<void> {
  let onRegistration: ((userIndex: number | null) => void) | undefined;

  connection.subscribe(GATT.userControlPoint, frame => {
    const response = tryParseFrame(parseUserResponse, frame);
    if (response?.requestOpcode === USER_OPCODE.register) {
      onRegistration?.(response.userIndex);
    } else if (response?.requestOpcode === USER_OPCODE.consent && !response.isSuccess) {
      // The user was deleted on the scale; the next connection registers a new one.
      options.onUserChange(null);
      connection.disconnect();
    }
  });

  function registerUser(): Promise<ScaleUser> {
    const consentCode = Math.floor(Math.random() * CONSENT_CODE_COUNT);
    let timeout: ReturnType<typeof setTimeout>;
    return new Promise<ScaleUser>((resolve, reject) => {
      timeout = setTimeout(
        () => reject(new Error(`no registration response within ${REGISTRATION_TIMEOUT_MS} ms`)),
        REGISTRATION_TIMEOUT_MS,
      );
      onRegistration = userIndex =>
        userIndex === null
          ? reject(new ScaleRegistrationError('request refused'))
          : resolve({ userIndex, consentCode });
      connection.write(GATT.userControlPoint, encodeRegisterRequest(consentCode)).catch(reject);
    }).finally(() => clearTimeout(timeout));
  }

  const user = options.user ?? (await registerUser());
  if (options.user === null) {
    options.onUserChange(user);
  }
  // Some scales never answer a consent request, so its response is not awaited.
  await connection.write(GATT.userControlPoint, encodeConsentRequest(user));
  if (options.user === null) {
    await writeProfile(connection, options.profile);
  }
}
