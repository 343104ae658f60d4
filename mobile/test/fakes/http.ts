import { AxiosError, create, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  /** The method and path, such as "POST /sync". */
  route: string;
  body: unknown;
  config: InternalAxiosRequestConfig;
}

export interface FakeResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type RouteHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export interface FakeHttp {
  http: AxiosInstance;
  requests: FakeRequest[];
  /** Sets the response of a route. A route with no response fails as if the server were unreachable. */
  setRoute: (route: string, handler: RouteHandler | FakeResponse) => void;
}

export function createFakeHttp(getIsOnline: () => boolean): FakeHttp {
  const requests: FakeRequest[] = [];
  const handlers = new Map<string, RouteHandler | FakeResponse>([
    ['POST /sync', { data: { rejections: [] } }],
    ['GET /sync', { data: { changes: [], cursor: 0, hasMore: false } }],
  ]);
  const http = create({
    baseURL: 'http://localhost',
    async adapter(config) {
      const route = `${config.method?.toUpperCase()} ${config.url}`;
      const handler = handlers.get(route);
      if (!handler || !getIsOnline())
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const request = {
        route,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
        config,
      };
      requests.push(request);
      const {
        status = 200,
        data,
        headers = {},
      } = typeof handler === 'function' ? await handler(request) : handler;
      const response = { status, statusText: '', data, headers, config };
      if (config.validateStatus?.(status) === false)
        throw new AxiosError(`Status ${status}`, undefined, config, null, response);
      return response;
    },
  });
  return { http, requests, setRoute: (route, handler) => void handlers.set(route, handler) };
}
