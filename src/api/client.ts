import axios, { isAxiosError, isCancel, type AxiosAdapter } from 'axios';

import { setServerReachable } from './connectivity';
import { convertAxiosError } from './errors';
import type { HttpMethod, RouteInput, RouteOutput, RoutePath } from './operations';
import { getSessionToken } from './session';
import type { SocketFactory } from './socket';

const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiConnection {
  baseURL: string;
  /** Replaces the HTTP transport. */
  adapter?: AxiosAdapter;
  /** Replaces the WebSocket transport. */
  openSocket?: SocketFactory;
}

type RouteFunction<Method extends HttpMethod> = <Path extends RoutePath<Method>>(
  path: Path,
  input: RouteInput<Method, Path> & { signal?: AbortSignal },
) => Promise<RouteOutput<Method, Path>>;

export type ApiClient = { [Method in HttpMethod]: RouteFunction<Method> } & {
  baseURL: string;
  /** Returns a client that sends `token` instead of the current one, and whose 401 ends no session. */
  bindToken: (token: string | null) => ApiClient;
  /** Posts to another service, without the session token. It rejects with an AxiosError. */
  postExternal: (url: string, body: unknown) => Promise<unknown>;
};

interface UntypedInput {
  path?: Record<string, string | number>;
  query?: unknown;
  header?: Record<string, string>;
  body?: unknown;
  signal?: AbortSignal;
}

export function createApiClient(
  connection: ApiConnection,
  onUnauthorized: () => void,
  getToken = getSessionToken,
): ApiClient {
  // FastAPI reads a list as `key=a&key=b`, without brackets.
  const http = axios.create({
    baseURL: connection.baseURL,
    adapter: connection.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });

  async function sendRequest(method: HttpMethod, template: string, input: UntypedInput): Promise<unknown> {
    const token = getToken();
    try {
      const response = await http.request({
        method,
        url: template.replace(/\{(\w+)\}/g, (_, name: string) =>
          encodeURIComponent(input.path?.[name] ?? ''),
        ),
        params: input.query,
        data: input.body,
        headers: { ...input.header, ...(token && { Authorization: `Bearer ${token}` }) },
        signal: input.signal,
      });
      setServerReachable(true);
      return response.data;
    } catch (cause) {
      if (isCancel(cause) || !isAxiosError(cause)) {
        throw cause;
      }
      const error = convertAxiosError(cause);
      setServerReachable(error.kind !== 'offline');
      // A late 401 for a previous token must not end the current session.
      if (error.status === 401 && token === getToken()) {
        onUnauthorized();
      }
      throw error;
    }
  }

  function bindMethod<Method extends HttpMethod>(method: Method): RouteFunction<Method> {
    return ((path: string, input: UntypedInput) => sendRequest(method, path, input)) as RouteFunction<Method>;
  }

  return {
    baseURL: connection.baseURL,
    bindToken: token =>
      createApiClient(
        connection,
        () => {},
        () => token,
      ),
    postExternal: (url, body) => http.post(url, body),
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}
