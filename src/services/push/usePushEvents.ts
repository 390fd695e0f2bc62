import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../account/AccountContext';
import type { PushListener } from './PushChannel';

export function usePushEvents(listener: PushListener): void {
  const { pushChannel } = useAccount();
  const onEvent = useEffectEvent(listener);

  useEffect(() => pushChannel.subscribe(event => onEvent(event)), [pushChannel]);
}
