import type { Dependencies } from '../../../platform/dependencies';
import type { Account } from '../../../services/account/account';
import type { DeviceStore } from '../store/deviceStore';

export interface SyncContext extends Pick<
  Dependencies,
  'bluetooth' | 'healthStore' | 'permissions'
> {
  account: Account;
  deviceStore: DeviceStore;
}
