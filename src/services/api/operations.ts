import type { paths } from './schema.gen';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that define `Method`. */
export type PathFor<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Container> = Container extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

type ParameterOptions<Op> = Op extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;

type BodyOptions<Op> = Op extends { requestBody: infer Body }
  ? { body: JsonContent<Body> }
  : Op extends { requestBody?: infer Body }
    ? { body?: JsonContent<NonNullable<Body>> }
    : never;

export type RequestOptions<Op> = ParameterOptions<Op> & BodyOptions<Op> & { signal?: AbortSignal };

/** The options argument is optional when the operation has no required input. */
export type RequestArguments<Op> =
  Record<never, never> extends RequestOptions<Op>
    ? [options?: RequestOptions<Op>]
    : [options: RequestOptions<Op>];

export type ResponseBody<Op> = Op extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
