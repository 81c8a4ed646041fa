import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Platform } from '../../src/platform';
import { ApiError, type Problem } from '../../src/services/apiError';
import type {
  ApiInput,
  ApiPath,
  ApiResult,
  HttpMethod,
  Schemas,
  UntypedApiInput,
} from '../../src/services/apiTypes';
import { createHome, createUser } from './fixtures';

interface RequestHeaders {
  token?: string;
  idempotencyKey?: string;
}

export type RecordedRequest<
  M extends HttpMethod,
  P extends ApiPath<M>,
> = ApiInput<M, P> & RequestHeaders;

type Responder<M extends HttpMethod, P extends ApiPath<M>> =
  | ApiResult<M, P>
  | ((
      request: RecordedRequest<M, P>,
    ) => ApiResult<M, P> | Promise<ApiResult<M, P>>);

interface Route {
  method: string;
  path: string;
  responder: unknown;
}

interface LoggedRequest extends UntypedApiInput, RequestHeaders {
  method?: string;
  url: string;
}

/** Creates the error that a responder throws to answer with a problem. Status 0 is a network failure. */
export function createApiError(
  status: number,
  code: string,
  problem: Problem & { retryAfterSeconds?: number } = {},
): ApiError {
  return new ApiError(
    status,
    { ...problem, status, code },
    problem.retryAfterSeconds,
  );
}

/** Returns the path parameters of `url`, or `undefined` when it does not match `template`. */
function matchPath(
  template: string,
  url: string,
): Record<string, string> | undefined {
  const pattern = template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(url);
  return match ? { ...match.groups } : undefined;
}

/**
 * The in-memory API of screen tests. It answers each route with what the test
 * set, and any other route with 404. It holds none of the server's rules.
 */
export class TestApi {
  /** What `/me` and `/home` return by default. */
  user: Schemas['User'] = createUser();

  private routes: Route[] = [];
  private readonly log: LoggedRequest[] = [];

  constructor() {
    this.on('get', '/me', () => this.user);
    this.on('get', '/home', () => createHome({ user: this.user }));
    this.on('patch', '/me', ({ body: { acceptTerms, ...fields } }) => {
      const isProfileComplete = acceptTerms ?? this.user.isProfileComplete;
      this.user = { ...this.user, ...fields, isProfileComplete };
      return this.user;
    });
    this.on('post', '/auth/sign-out', undefined);
  }

  /** Sets a route's response, or a function of the request. It replaces the previous one. */
  on<M extends HttpMethod, P extends ApiPath<M>>(
    method: M,
    path: P,
    responder: Responder<M, P>,
  ): this {
    this.routes = [{ method, path, responder }, ...this.routes];
    return this;
  }

  /** Makes a route answer with a problem. */
  fail<M extends HttpMethod>(
    method: M,
    path: ApiPath<M>,
    ...errorArguments: Parameters<typeof createApiError>
  ): this {
    return this.on(method, path, () => {
      throw createApiError(...errorArguments);
    });
  }

  /** Returns the requests that reached a route, oldest first. */
  getRequests<M extends HttpMethod, P extends ApiPath<M>>(
    method: M,
    path: P,
  ): RecordedRequest<M, P>[] {
    return this.log.flatMap(request => {
      const params = request.method === method && matchPath(path, request.url);
      return params ? [{ ...request, params }] : [];
    }) as unknown as RecordedRequest<M, P>[];
  }

  /** Returns an axios adapter that follows the platform's connectivity and clock. */
  createAdapter({ connectivity, clock }: Platform) {
    return async (
      config: InternalAxiosRequestConfig,
    ): Promise<AxiosResponse> => {
      const headers = { 'x-server-time': String(clock.now()) };
      const response = { config, headers, status: 200, statusText: '' };
      try {
        if (!connectivity.isOnline()) {
          throw createApiError(0, 'unreachable');
        }
        return { ...response, data: JSON.stringify(await this.answer(config)) };
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        if (error.status === 0) {
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
        throw new AxiosError(error.message, undefined, config, undefined, {
          ...response,
          status: error.status,
          data: error.problem,
          headers: { ...headers, 'retry-after': error.retryAfterSeconds },
        });
      }
    };
  }

  private answer(config: InternalAxiosRequestConfig): unknown {
    const { method, url = '', params: query, data, headers } = config;
    const request: LoggedRequest = {
      method,
      url,
      query: query ?? {},
      body: typeof data === 'string' ? JSON.parse(data) : data,
      token: String(headers.Authorization ?? '').replace('Bearer ', ''),
      idempotencyKey: headers['Idempotency-Key'],
    };
    this.log.push(request);
    const routes = this.routes.filter(route => route.method === method);
    const route =
      routes.find(({ path }) => path === url) ??
      routes.find(({ path }) => matchPath(path, url));
    if (!route) {
      throw createApiError(404, 'notFound');
    }
    return typeof route.responder === 'function'
      ? route.responder({ ...request, params: matchPath(route.path, url) })
      : route.responder;
  }
}
