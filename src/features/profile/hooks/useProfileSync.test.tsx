import { act, waitFor } from '@testing-library/react-native';
import { createStandIns, type StandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderHookWithProviders } from '../../../../dev/testing/renderWithProviders';
import { buildUser } from '../../../../dev/testing/users';
import type { Schemas } from '../../../services/api/types';
import { useProfileSync } from './useProfileSync';

let standIns: StandIns;
let storedUser: Schemas['User'];

beforeEach(() => {
  storedUser = buildUser();
  standIns = createStandIns();
  standIns.api.on('GET /me', () => storedUser);
  standIns.api.on('PUT /me/profile', ({ body }) => {
    const profile = body as Schemas['Profile'];
    if (profile.timeZone === 'GMT+09:00') {
      throw new StubError(400, 'request_invalid', { field: 'timeZone' });
    }
    storedUser = { ...storedUser, ...profile };
    return storedUser;
  });
});

describe('useProfileSync', () => {
  it('sends nothing when the time zone is already equal', async () => {
    await renderHookWithProviders(useProfileSync, { standIns });

    expect(standIns.api.requests).toEqual([]);
  });

  it('saves the time zone without undoing an edit from another phone', async () => {
    standIns.locale.timeZone = 'America/New_York';
    storedUser = buildUser({ heightCm: 180 });

    await renderHookWithProviders(useProfileSync, { standIns, user: { heightCm: 172 } });

    await waitFor(() =>
      expect(storedUser).toMatchObject({ timeZone: 'America/New_York', heightCm: 180 }),
    );
  });

  it('saves the language although the server refuses the time zone', async () => {
    standIns.locale.timeZone = 'GMT+09:00';
    const { account } = await renderHookWithProviders(useProfileSync, { standIns });

    await act(async () => account.preferences.setState({ unsavedLanguage: 'ko' }));

    await waitFor(() => expect(account.preferences.getState().unsavedLanguage).toBeNull());
    expect(storedUser.language).toBe('ko');
  });
});
