import type { QueryClient } from '@tanstack/react-query';
import type { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/client';

/** Describes one kind of deferred write. Its payload must survive JSON serialization. */
export interface QueueKind<Payload = unknown, Response = unknown> {
  /** Stored with each entry, so it must stay the same across app versions. */
  name: string;
  /** Must be idempotent: an entry whose response was lost is sent again. */
  send(api: ApiClient, payload: Payload): Promise<Response>;
  /** Runs in the same tick as the entry's removal, so cached and pending values never overlap. */
  onSent?(context: { queryClient: QueryClient; payload: Payload; response: Response }): void;
  onRefused?(context: { queryClient: QueryClient; payload: Payload; error: ApiError }): void;
}

/** Infers the payload and response types from `send`. */
export function defineQueueKind<Payload, Response>(
  kind: QueueKind<Payload, Response>,
): QueueKind<Payload, Response> {
  return kind;
}
