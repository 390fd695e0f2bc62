import { act } from '@testing-library/react-native';
import { createStandIns } from '../../../dev/standIns/createStandIns';
import { renderHookWithProviders } from '../../../dev/testing/renderWithProviders';
import { defineQueueKind } from './queueKind';
import { usePendingEntries } from './useOfflineQueue';

const tapKind = defineQueueKind({ name: 'tap', send: async (_api, id: string) => id });
const otherKind = defineQueueKind({ name: 'other', send: async (_api, id: string) => id });

async function renderPendingTaps() {
  const standIns = createStandIns();
  standIns.connectivity.setOnline(false);
  const hook = jest.fn(() => usePendingEntries(tapKind));
  const view = await renderHookWithProviders(hook, { standIns, queueKinds: [tapKind, otherKind] });
  return { ...view, hook };
}

describe('usePendingEntries', () => {
  it('returns the unsent payloads of its kind', async () => {
    const { account, result } = await renderPendingTaps();

    await act(async () => {
      account.queue.enqueue(tapKind, 'a');
      account.queue.enqueue(otherKind, 'b');
      account.queue.enqueue(tapKind, 'c');
    });

    expect(result.current).toEqual(['a', 'c']);
  });

  it('does not render again for an entry of another kind', async () => {
    const { account, hook } = await renderPendingTaps();
    hook.mockClear();

    await act(async () => account.queue.enqueue(otherKind, 'b'));

    expect(hook).not.toHaveBeenCalled();
  });
});
