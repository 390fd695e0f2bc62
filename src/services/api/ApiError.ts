import { isAxiosError } from 'axios';
import type { Schemas } from './types';

type ErrorBody = Schemas['Error'];

/** A code from the server, or one for a request that got no valid response. */
export type ApiErrorCode = ErrorBody['code'] | 'network' | 'timeout' | 'internal_error';

interface ApiErrorDetails {
  code: ApiErrorCode;
  message: string;
  field?: string;
  status?: number;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The request field that the server rejected. */
  readonly field?: string;
  /** Undefined when no response arrived. */
  readonly status?: number;
  readonly retryAfterSeconds?: number;

  constructor({ code, message, field, status, retryAfterSeconds }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** True when the same request may succeed later. */
  get isRetryable(): boolean {
    if (this.status === undefined) {
      return this.code === 'network' || this.code === 'timeout';
    }
    return this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** Keeps nothing of an axios error but its message, because its config holds the bearer token. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError(error)) {
    return new ApiError({ code: 'internal_error', message: String(error) });
  }
  if (!error.response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'network';
    return new ApiError({ code, message: error.message });
  }

  const { data, headers, status } = error.response;
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  if (isErrorBody(data)) {
    return new ApiError({ ...data, status, retryAfterSeconds });
  }
  // A response without the error body comes from a proxy in front of the server.
  const code = status >= 500 ? 'service_unavailable' : 'internal_error';
  return new ApiError({ code, message: error.message, status, retryAfterSeconds });
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Resolves also for a record that is already gone, as it is on a retry after a lost response. */
export async function ignoreNotFound(deletion: Promise<void>): Promise<void> {
  try {
    await deletion;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}
