import axios, { type AxiosRequestConfig } from 'axios';

import { type ApiError, createOfflineError, createResponseError } from './errors';
import { REQUEST_TIMEOUT_MS } from '../config/limits';

export interface Credentials {
  token: string | null;
  workspaceId: string | null;
}

/** How the client reads and updates app state, which lives in a layer above it. */
export interface ApiClientHost {
  serverUrl: string;
  getCredentials(): Credentials;
  isDeviceConnected(): boolean;
  onReachabilityChange(isServerReachable: boolean): void;
  onRefusal(error: ApiError, credentials: Credentials): void;
}

export interface RequestOptions {
  signal?: AbortSignal;
  /** Replaces the open workspace, for work that outlives it. */
  workspaceId?: string;
}

export interface RawResponse {
  status: number;
  data: unknown;
}

export type Transport = (
  serverUrl: string,
  headers: Record<string, string>,
) => Promise<RawResponse>;

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: null,
  // FastAPI reads a list as `status=a&status=b`.
  paramsSerializer: { indexes: null },
});

let host: ApiClientHost;

export function configureApiClient(clientHost: ApiClientHost): void {
  host = clientHost;
}

/** The function through which the generated client sends every request. */
export function sendRequest<Result>(
  config: AxiosRequestConfig,
  options: RequestOptions = {},
): Promise<Result> {
  return sendWithTransport(
    (baseURL, headers) =>
      httpClient.request({
        ...config,
        baseURL,
        headers: { ...config.headers, ...headers },
        signal: options.signal,
      }),
    options,
  );
}

/** Adds the credentials to a request, tracks reachability, and turns a failure into `ApiError`. */
export async function sendWithTransport<Result>(
  transport: Transport,
  options: RequestOptions,
): Promise<Result> {
  if (!host.isDeviceConnected()) {
    throw createOfflineError();
  }
  const { token, workspaceId } = host.getCredentials();
  const credentials = { token, workspaceId: options.workspaceId ?? workspaceId };
  let response: RawResponse;
  try {
    response = await transport(host.serverUrl, buildHeaders(credentials));
  } catch (error) {
    if (options.signal?.aborted) {
      throw error;
    }
    host.onReachabilityChange(false);
    throw createOfflineError();
  }
  host.onReachabilityChange(true);
  if (response.status === 204 || (response.status < 300 && typeof response.data === 'object')) {
    return response.data as Result;
  }
  const error = createResponseError(response.status, response.data);
  host.onRefusal(error, credentials);
  throw error;
}

function buildHeaders({ token, workspaceId }: Credentials): Record<string, string> {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(workspaceId && { 'X-Workspace-Id': workspaceId }),
  };
}
