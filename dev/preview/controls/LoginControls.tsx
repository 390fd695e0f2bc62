import { useEffect, useState, type ReactElement } from 'react';
import type { EmailCode } from '../../clients/controlClient';
import { TEST_LOGINS } from '../../seed/testLogins';
import { storeSignIn } from '../../standIns/storeSignIn';
import { controlClient } from './controlClient';
import { ActionButton, ControlGroup, type ControlProps } from './parts';

const POLL_INTERVAL_MS = 1_000;

function useLatestEmailCode(): EmailCode | undefined {
  const [latest, setLatest] = useState<EmailCode>();
  useEffect(() => {
    const interval = setInterval(() => {
      controlClient.listEmailCodes().then(
        codes => setLatest(codes[0]),
        () => setLatest(undefined),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return latest;
}

export function LoginControls({ standIns }: ControlProps): ReactElement {
  const latest = useLatestEmailCode();

  async function signIn(email: string) {
    await storeSignIn(standIns, await controlClient.signIn(email));
    window.frames[0].location.reload();
  }

  return (
    <>
      <ControlGroup title="Test logins">
        {Object.values(TEST_LOGINS).map(({ email, description }) => (
          <div className="control-row" key={email}>
            <div>
              <p>{email}</p>
              <p className="hint">{description}</p>
            </div>
            <ActionButton label="Sign in" onClick={() => signIn(email)} />
          </div>
        ))}
      </ControlGroup>
      <ControlGroup title="Latest email code">
        {latest ? (
          <div className="control-row">
            <div>
              <p className="email-code">{latest.code}</p>
              <p className="hint">{latest.recipient}</p>
            </div>
            <a
              href={`/control-api/messages/${encodeURIComponent(latest.recipient)}`}
              target="_blank"
            >
              Open email
            </a>
          </div>
        ) : (
          <p className="hint">Sign in with any email address in the app. Its code appears here.</p>
        )}
      </ControlGroup>
    </>
  );
}
