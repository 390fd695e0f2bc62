import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStandIns, type StandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderApp } from '../../../../dev/testing/renderApp';
import { buildUser } from '../../../../dev/testing/users';
import { PasskeyError } from '../../../platform/passkeys';

let standIns: StandIns;

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const enterCode = (text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('6-digit code'), text));

async function openCodeEntry(): Promise<void> {
  await renderApp({ standIns });
  await pressButton('Continue with email');
  fireEvent.changeText(screen.getByLabelText('Email address'), 'member@example.com');
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
}

function failVerification(error: StubError): void {
  standIns.api.on('POST /auth/email-codes/verify', () => {
    throw error;
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  standIns = createStandIns();
  jest.spyOn(standIns.passkeys, 'isSupported').mockReturnValue(true);
  standIns.api.on('POST /auth/email-codes', () => undefined);
  standIns.api.on('POST /auth/passkeys/login/begin', () => ({ publicKey: {} }));
  standIns.api.on('POST /auth/email-codes/verify', () => ({
    token: 'token-1',
    user: buildUser({ disclaimerAcceptedAt: null, healthDataConsentAt: null, birthDate: null }),
  }));
});

afterEach(() => jest.useRealTimers());

describe('Welcome', () => {
  it('keeps the chosen language after a restart', async () => {
    const firstLaunch = await renderApp({ standIns });
    await pressButton('한국어');
    firstLaunch.unmount();

    await renderApp({ standIns });

    expect(screen.getByText('이메일로 시작하기')).toBeOnTheScreen();
  });

  it('shows no error when the passkey prompt is cancelled', async () => {
    jest.spyOn(standIns.passkeys, 'getCredential').mockResolvedValue(null);
    await renderApp({ standIns });

    await pressButton('Sign in with a passkey');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(standIns.api.requests).toMatchObject([{ route: 'POST /auth/passkeys/login/begin' }]);
    expect(screen.queryByText(/^passkey_|^internal_error/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Sign in with a passkey' })).toBeEnabled();
  });

  it('points to email when the phone has no passkey', async () => {
    const error = new PasskeyError('passkey_not_found', 'no credential');
    jest.spyOn(standIns.passkeys, 'getCredential').mockRejectedValue(error);
    await renderApp({ standIns });

    await pressButton('Sign in with a passkey');

    expect(await screen.findByText(/no Jaeda passkey on this phone/)).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  it.each(['482 019', 'Code: 482019', '４８２０１９'])(
    'submits the pasted text "%s"',
    async text => {
      await openCodeEntry();

      await enterCode(text);

      expect(await screen.findByText('Before you start')).toBeOnTheScreen();
      expect(standIns.api.getBodies('POST /auth/email-codes/verify')).toEqual([
        { email: 'member@example.com', code: '482019' },
      ]);
    },
  );

  it('clears a wrong code', async () => {
    failVerification(new StubError(401, 'email_code_invalid'));
    await openCodeEntry();

    await enterCode('000000');

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('keeps the code after a timeout', async () => {
    failVerification(StubError.timeout());
    await openCodeEntry();

    await enterCode('482019');

    expect(await screen.findByText('timeout')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482019');
  });

  it('offers a new code after 30 seconds', async () => {
    await openCodeEntry();
    expect(screen.getByRole('button', { name: 'Send a new code in 0:30' })).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressButton('Send a new code');

    expect(standIns.api.getBodies('POST /auth/email-codes')).toHaveLength(2);
  });
});
