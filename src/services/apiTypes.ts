import type { components, paths } from './generated/schema';

/** The API's named schemas, for example `Schemas['User']`. */
export type Schemas = components['schemas'];

export type WriteMethod = 'post' | 'put' | 'patch' | 'delete';
export type HttpMethod = 'get' | WriteMethod;

/** The path templates that accept method `M`. */
export type ApiPath<M extends HttpMethod> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Operation<M extends HttpMethod, P extends ApiPath<M>> = paths[P][M];

type ParamsOption<O> = O extends { parameters: { path: infer Params } }
  ? { params: Params }
  : { params?: undefined };

type QueryOption<O> = O extends { parameters: { query: infer Query } }
  ? { query: Query }
  : O extends { parameters: { query?: infer Query } }
    ? { query?: Query }
    : { query?: undefined };

type JsonContent<Body> = { content: { 'application/json': Body } };

type BodyOption<O> = O extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : O extends { requestBody?: JsonContent<infer Body> }
    ? { body?: unknown extends Body ? undefined : Body }
    : { body?: undefined };

/** The path parameters, query and JSON body of an operation. */
export type ApiInput<M extends HttpMethod, P extends ApiPath<M>> = ParamsOption<
  Operation<M, P>
> &
  QueryOption<Operation<M, P>> &
  BodyOption<Operation<M, P>>;

type ResponseBody<Response> =
  Response extends JsonContent<infer Body> ? Body : void;

/** The JSON body of an operation's 2xx response, or `void` without one. */
export type ApiResult<M extends HttpMethod, P extends ApiPath<M>> =
  Operation<M, P> extends { responses: infer Responses }
    ? ResponseBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

/** An `ApiInput` with its operation's types erased. */
export interface UntypedApiInput {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}
