import { createUuid } from '../utils/uuid';
import type {
  ApiInput,
  ApiPath,
  ApiResult,
  HttpMethod,
  UntypedApiInput,
} from './apiTypes';
import { sendHttpRequest } from './httpClient';

export interface RequestOptions {
  signal?: AbortSignal;
  /** Defaults to a new UUID. Pass the same key to repeat a write whose outcome is unknown. */
  idempotencyKey?: string;
}

type RequestArguments<Input> = object extends Input
  ? [input?: Input & RequestOptions]
  : [input: Input & RequestOptions];

/** Replaces each `{name}` of a path template with its value in `params`. */
export function buildPath(
  template: string,
  params: UntypedApiInput['params'] = {},
): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(params[name]),
  );
}

export function sendApiRequest(
  method: HttpMethod,
  path: string,
  input: UntypedApiInput & RequestOptions = {},
): Promise<unknown> {
  return sendHttpRequest({
    method,
    url: buildPath(path, input.params),
    params: input.query,
    data: input.body,
    signal: input.signal,
    headers:
      method === 'get'
        ? {}
        : { 'Idempotency-Key': input.idempotencyKey ?? createUuid() },
  });
}

type ApiMethod<M extends HttpMethod> = <P extends ApiPath<M>>(
  path: P,
  ...input: RequestArguments<ApiInput<M, P>>
) => Promise<ApiResult<M, P>>;

function createMethod<M extends HttpMethod>(method: M): ApiMethod<M> {
  // Checking this body against every operation at once exceeds the compiler's union limit.
  const send: unknown = (path: string, input?: UntypedApiInput) =>
    sendApiRequest(method, path, input);
  return send as ApiMethod<M>;
}

/** The API client. Paths, parameters, bodies and results are typed from the OpenAPI file. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
};
