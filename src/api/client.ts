import {
  create as createAxios,
  isAxiosError,
  isCancel,
  type AxiosAdapter,
  type AxiosInstance,
} from 'axios';

import { ApiError, NETWORK_ERROR_CODE } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;

/** Rejects with `ApiError`, or with axios's `CanceledError` when a request's signal aborts. */
export type ApiClient = AxiosInstance;

interface ErrorBody {
  error?: { code: string; message: string };
}

interface ApiClientOptions {
  baseUrl: string;
  /** Replaces HTTP, for a server that runs in the same process. */
  transport?: AxiosAdapter;
}

interface SessionAccess {
  getToken: () => string | null;
  onTokenRejected: () => void;
}

function throwApiError(error: unknown): never {
  if (isCancel(error) || !isAxiosError<ErrorBody | null>(error)) throw error;
  const details = error.response?.data?.error;
  throw new ApiError(
    error.response?.status ?? null,
    details?.code ?? NETWORK_ERROR_CODE,
    details?.message ?? error.message,
  );
}

function createHttpClient({ baseUrl, transport }: ApiClientOptions): AxiosInstance {
  return createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter: transport });
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

/** Creates the client for the sign-in routes, which need no session. */
export function createPublicApiClient(options: ApiClientOptions): ApiClient {
  const client = createHttpClient(options);
  client.interceptors.response.use(undefined, throwApiError);
  return client;
}

/** Creates the client that sends the session token. While there is no token it sends no request. */
export function createSessionApiClient(
  options: ApiClientOptions,
  { getToken, onTokenRejected }: SessionAccess,
): ApiClient {
  const client = createHttpClient(options);

  client.interceptors.request.use((request) => {
    const token = getToken();
    if (token === null) throw new ApiError(401, 'signed_out', `${request.url} needs a session.`);
    request.headers.setAuthorization(formatAuthorization(token));
    return request;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      const token = getToken();
      // A late response to an earlier session's request says nothing about the current session.
      const isCurrentToken =
        token !== null && error.config?.headers.Authorization === formatAuthorization(token);
      if (isCurrentToken) onTokenRejected();
    }
    throwApiError(error);
  });

  return client;
}
