/** Request and response types of each route, derived from the generated schema. */
import type { paths } from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type RoutePath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : void;

type ParametersOf<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'cookie'>
  : never;

type BodyOf<Operation> = Operation extends { requestBody: infer Request }
  ? { body: JsonContent<Request> }
  : { body?: never };

/** `{ path, query, header, body }`, each required only if the route requires it. */
export type RouteInput<Method extends HttpMethod, Path extends keyof paths> = ParametersOf<
  paths[Path][Method]
> &
  BodyOf<paths[Path][Method]>;

export type RouteOutput<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method] extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
