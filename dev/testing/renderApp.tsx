import './queryTimers';

import { render, waitFor, type RenderResult } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import type { Schemas } from '../../src/services/api/types';
import type { StandIns } from '../standIns/createStandIns';
import { storeSignIn } from '../standIns/storeSignIn';

interface AppOptions {
  standIns: StandIns;
  /** Signs this user in before the launch. Otherwise the app starts from what `standIns` has stored. */
  user?: Schemas['User'];
}

/** Launches the whole app, and resolves when its first screen is mounted. */
export async function renderApp({ standIns, user }: AppOptions): Promise<RenderResult> {
  if (user) {
    await storeSignIn(standIns, { token: 'test-token', user });
    if (!standIns.api.hasHandler('GET /me')) {
      standIns.api.on('GET /me', () => user);
    }
  }
  standIns.splash.isVisible = true;
  const result = render(<App dependencies={standIns} />);
  await waitFor(() => expect(standIns.splash.isVisible).toBe(false));
  return result;
}
