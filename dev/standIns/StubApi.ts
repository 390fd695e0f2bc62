import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { HttpMethod, PathFor } from '../../src/services/api/operations';
import type { Schemas } from '../../src/services/api/types';

/** A method and a path template of the contract, such as `GET /measurement-sessions/{id}`. */
export type StubRoute = {
  [Method in HttpMethod]: `${Uppercase<Method>} ${PathFor<Method>}`;
}[HttpMethod];

export interface StubRequest {
  route: string;
  body: unknown;
  path: Record<string, string>;
  query: Record<string, unknown>;
  token: string | undefined;
}

/** Returns the response body, or undefined for status 204. Throws StubError to fail. */
type StubHandler = (request: StubRequest) => unknown;

export class StubError extends Error {
  /** Undefined for a request that gets no response. */
  readonly status: number | undefined;
  readonly code: string;
  readonly details: { field?: string; retryAfterSeconds?: number };

  constructor(
    status: number | undefined,
    code: Schemas['ErrorCode'] | 'ERR_NETWORK' | 'ETIMEDOUT',
    details: StubError['details'] = {},
  ) {
    super(`stubbed failure with code ${code}`);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  static network(): StubError {
    return new StubError(undefined, 'ERR_NETWORK');
  }

  static timeout(): StubError {
    return new StubError(undefined, 'ETIMEDOUT');
  }
}

function toAxiosError(error: StubError, config: InternalAxiosRequestConfig): AxiosError {
  const { status, code, message, details } = error;
  if (status === undefined) {
    return new AxiosError(message, code, config);
  }
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, {
    status,
    statusText: '',
    config,
    headers: details.retryAfterSeconds ? { 'retry-after': `${details.retryAfterSeconds}` } : {},
    data: { code, message, field: details.field },
  });
}

/** Returns the path parameters when `target` matches the template `route`. */
function matchRoute(route: string, target: string): Record<string, string> | undefined {
  const routeSegments = route.split('/');
  const targetSegments = target.split('/');
  const parameters: Record<string, string> = {};
  const isMatch =
    routeSegments.length === targetSegments.length &&
    routeSegments.every((segment, index) => {
      if (segment.startsWith('{')) {
        parameters[segment.slice(1, -1)] = decodeURIComponent(targetSegments[index]);
        return true;
      }
      return segment === targetSegments[index];
    });
  return isMatch ? parameters : undefined;
}

/** Answers the API client's requests in a unit test. A route without a handler is `not_found`. */
export class StubApi {
  readonly requests: StubRequest[] = [];
  private readonly handlers = new Map<string, StubHandler>();

  on(route: StubRoute, handler: StubHandler): void {
    this.handlers.set(route, handler);
  }

  hasHandler(route: StubRoute): boolean {
    return this.handlers.has(route);
  }

  /** Returns the bodies that were sent to `route`, in order. */
  getBodies(route: StubRoute): unknown[] {
    return this.requests.filter(request => request.route === route).map(request => request.body);
  }

  readonly adapter: AxiosAdapter = async config => {
    const request = this.parseRequest(config);
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    if (!handler) {
      throw toAxiosError(new StubError(404, 'not_found'), config);
    }
    try {
      const body = await handler(request);
      const status = body === undefined ? 204 : 200;
      return { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    } catch (error) {
      throw error instanceof StubError ? toAxiosError(error, config) : error;
    }
  };

  private parseRequest(config: InternalAxiosRequestConfig): StubRequest {
    const target = `${config.method?.toUpperCase()} ${config.url}`;
    const route = [...this.handlers.keys()].find(key => matchRoute(key, target)) ?? target;
    return {
      route,
      path: matchRoute(route, target) ?? {},
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
  }
}
