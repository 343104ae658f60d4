import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { createRequiredContext } from '../createRequiredContext';
import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'delete';
type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends object ? Path : never;
}[keyof paths];
type JsonContent<Body> = { content: { 'application/json': Body } };
export type RequestBody<Path extends keyof paths> = paths[Path]['post'] extends {
  requestBody: JsonContent<infer Body>;
}
  ? Body
  : undefined;
export type ResponseBody<Path extends keyof paths, M extends Method> = paths[Path][M] extends {
  responses: { 200: JsonContent<infer Body> };
}
  ? Body
  : undefined;

export class ApiError extends Error {
  constructor(
    /** Null when no response arrived. */
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the server could not be reached or failed, so that the same request can succeed later. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

export interface ApiClient {
  baseUrl: string;
  token: string | null;
  get: <Path extends PathWith<'get'>>(
    path: Path,
    config?: AxiosRequestConfig,
  ) => Promise<ResponseBody<Path, 'get'>>;
  post: <Path extends PathWith<'post'>>(
    path: Path,
    body: RequestBody<Path>,
    config?: AxiosRequestConfig,
  ) => Promise<ResponseBody<Path, 'post'>>;
  delete: <Path extends PathWith<'delete'>>(path: Path) => Promise<ResponseBody<Path, 'delete'>>;
  /** For what the typed methods do not cover: uploads, binary responses and response headers. */
  request: <Body>(config: AxiosRequestConfig) => Promise<AxiosResponse<Body>>;
}

export interface Credentials {
  token: string;
  /** Called when the server refuses `token`. */
  onSessionEnd: (code: 'unauthenticated' | 'account_deleted') => void;
}

function convertError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['Error']> | undefined>(error)) return error;
  if (!error.response) return new ApiError(null, 'no_connection', error.message);
  const { status, data } = error.response;
  return new ApiError(status, data?.code ?? 'unknown', data?.message ?? error.message);
}

export function createApiClient(http: AxiosInstance, credentials: Credentials | null): ApiClient {
  async function request<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const authorization = credentials && { Authorization: `Bearer ${credentials.token}` };
    try {
      return await http.request<Body>({
        ...config,
        headers: { ...authorization, ...config.headers },
      });
    } catch (cause) {
      const error = convertError(cause);
      if (
        error instanceof ApiError &&
        (error.code === 'unauthenticated' || error.code === 'account_deleted')
      )
        credentials?.onSessionEnd(error.code);
      throw error;
    }
  }

  async function requestBody<Body>(config: AxiosRequestConfig): Promise<Body> {
    return (await request<Body>(config)).data;
  }

  return {
    baseUrl: http.defaults.baseURL ?? '',
    token: credentials?.token ?? null,
    get: (url, config) => requestBody({ ...config, method: 'get', url }),
    // Without a body, axios would declare a form content type, which the server refuses.
    post: (url, body, config) => requestBody({ ...config, method: 'post', url, data: body ?? {} }),
    delete: (url) => requestBody({ method: 'delete', url }),
    request,
  };
}

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
