import axios, { type AxiosAdapter } from 'axios';
import { toApiError } from './ApiError';
import type { HttpMethod, Operation, PathFor, RequestArguments, ResponseBody } from './operations';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiMethod<Method extends HttpMethod> = <Path extends PathFor<Method>>(
  path: Path,
  ...options: RequestArguments<Operation<Method, Path>>
) => Promise<ResponseBody<Operation<Method, Path>>>;

/** Each method resolves to the response body, and rejects with ApiError. */
export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> };

interface ApiClientOptions {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  token?: string;
  onTokenInvalid?: () => void;
}

interface UntypedRequestOptions {
  path?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
  signal?: AbortSignal;
}

function expandPath(template: string, parameters: UntypedRequestOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

/** A client keeps one token for its lifetime, so a late request cannot reach another account. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, httpAdapter, token, onTokenInvalid } = options;
  const http = axios.create({
    adapter: httpAdapter,
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  function createMethod<Method extends HttpMethod>(method: Method): ApiMethod<Method> {
    async function sendRequest(
      template: string,
      { path, query, body, signal }: UntypedRequestOptions = {},
    ): Promise<unknown> {
      try {
        const url = expandPath(template, path);
        const response = await http.request({ method, url, params: query, data: body, signal });
        return response.status === 204 ? undefined : response.data;
      } catch (thrown) {
        const error = toApiError(thrown);
        if (error.code === 'token_invalid') {
          onTokenInvalid?.();
        }
        throw error;
      }
    }
    return sendRequest as ApiMethod<Method>;
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}
