/** The types and failure modes of in-memory API handlers. */
import { AxiosError } from 'axios';

import type { HttpMethod, RouteInput, RouteOutput, RoutePath } from '@/api/operations';
import type { ErrorResponse } from '@/api/schema';

type MethodHandlers<Method extends HttpMethod> = {
  [Path in RoutePath<Method> as `${Method} ${Path}`]?: (
    request: RouteInput<Method, Path> & { token: string | null },
  ) => RouteOutput<Method, Path> | Promise<RouteOutput<Method, Path>>;
};

export type Handlers = MethodHandlers<'get'> &
  MethodHandlers<'post'> &
  MethodHandlers<'put'> &
  MethodHandlers<'patch'> &
  MethodHandlers<'delete'>;

/** Throw this from a handler to respond with an error status. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(status: number, body: Pick<ErrorResponse, 'message'> & Partial<ErrorResponse>) {
    super(body.message);
    this.status = status;
    this.body = { code: 'refused', fieldErrors: {}, ...body };
  }
}

/** Returns `value`, or responds with status 404 and `message` if it is undefined. */
export function requireFound<Value>(value: Value | undefined, message: string): Value {
  if (value === undefined) {
    throw new Refusal(404, { code: 'not_found', message });
  }
  return value;
}

export function refuseWith(...refusalArguments: ConstructorParameters<typeof Refusal>): () => never {
  return () => {
    throw new Refusal(...refusalArguments);
  };
}

export function failWithNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function failWithTimeout(): never {
  throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED);
}

export function neverRespond(): Promise<never> {
  return new Promise(() => {});
}
