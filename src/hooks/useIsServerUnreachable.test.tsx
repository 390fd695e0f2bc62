import { useQuery } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { StubError } from '../../dev/standIns/StubApi';
import { renderHookWithProviders } from '../../dev/testing/renderWithProviders';
import { useApi } from '../services/api/useApi';
import { useIsServerUnreachable } from './useIsServerUnreachable';

function useCachedScreen(): boolean {
  const api = useApi();
  useQuery({ queryKey: ['score'], queryFn: () => api.get('/score') });
  return useIsServerUnreachable();
}

const advanceTime = (delayMs: number) => act(() => jest.advanceTimersByTimeAsync(delayMs));

async function renderAfterFailedRefresh(error: StubError) {
  const standIns = createStandIns();
  standIns.api.on('GET /score', () => ({ index: 84 }));
  const view = await renderHookWithProviders(useCachedScreen, { standIns });
  await advanceTime(100);
  standIns.api.on('GET /score', () => {
    throw error;
  });
  view.queryClient.invalidateQueries({ queryKey: ['score'] });
  await advanceTime(2_000);
  return view;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useIsServerUnreachable', () => {
  it('is true after a refresh times out, until the server answers again', async () => {
    const { result, standIns } = await renderAfterFailedRefresh(StubError.timeout());
    expect(result.current).toBe(true);

    standIns.api.on('GET /score', () => ({ index: 85 }));
    await advanceTime(15_000);

    expect(result.current).toBe(false);
  });

  it('is false after a refusal', async () => {
    const { result } = await renderAfterFailedRefresh(new StubError(404, 'not_found'));

    expect(result.current).toBe(false);
  });
});
