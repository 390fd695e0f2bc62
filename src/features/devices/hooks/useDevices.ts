import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../../../services/account/AccountContext';
import type { ApiError } from '../../../services/api/ApiError';
import {
  DEVICES_QUERY_KEY,
  fetchDevices,
  pairDevice,
  unpairDevice,
  type Device,
  type NamedAdvertisement,
} from '../service/deviceService';
import type { DeviceKind } from '../store/deviceStore';
import { useDeviceSync } from './useDeviceSync';

export function useDevices(): UseQueryResult<Device[]> {
  const account = useAccount();
  return useQuery({ queryKey: DEVICES_QUERY_KEY, queryFn: () => fetchDevices(account) });
}

/** Fails with an `ApiError` from the server, or with a plain `Error` from the radio. */
export function usePairDevice(
  kind: DeviceKind,
): UseMutationResult<void, Error, NamedAdvertisement> {
  const sync = useDeviceSync();
  return useMutation<void, Error, NamedAdvertisement>({
    mutationFn: advertisement => pairDevice(sync.context, kind, advertisement),
    onSuccess() {
      if (kind === 'scale') {
        // A first weigh-in without a network then has a weight to be compared with.
        sync.weighInRecorder.refreshLastWeight();
      }
    },
  });
}

export function useUnpairDevice(): UseMutationResult<void, ApiError, string> {
  const account = useAccount();
  return useMutation({ mutationFn: (id: string) => unpairDevice(account, id) });
}
