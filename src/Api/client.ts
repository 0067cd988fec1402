import axios, { AxiosError, type AxiosInstance, type AxiosResponse, isAxiosError } from 'axios';

import type { AppServices } from '../Services/app-services';
import { classifyFailure, isTransientFailure } from './failure';
import { refreshAccessToken } from './generated';
import { type Client, createClient } from './generated/client';
import type { StoredTokens } from './stored-tokens';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client;

export type HttpServices = Pick<AppServices, 'apiUrl' | 'httpAdapter'>;

interface SessionClientOptions {
  services: HttpServices;
  tokens: StoredTokens;
  /** Cancels the requests in flight and all later ones. */
  signal: AbortSignal;
  onRefreshRejected: () => void;
  onReachability: (isServerReachable: boolean) => void;
}

/** A captive portal responds 200 with its own page. The error has no `response`, like a timeout. */
function requireApiResponse(response: AxiosResponse<unknown>): AxiosResponse {
  if (response.status !== 204 && typeof response.data !== 'object') {
    throw new AxiosError(`The ${response.status} response is not JSON`, AxiosError.ERR_NETWORK);
  }
  return response;
}

function createAxiosInstance(services: HttpServices, signal?: AbortSignal): AxiosInstance {
  const instance = axios.create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
  instance.interceptors.response.use(requireApiResponse);
  return instance;
}

/** Returns a client for the routes that take no bearer token. */
export function createPublicClient(services: HttpServices): ApiClient {
  return createClient({ axios: createAxiosInstance(services), throwOnError: true });
}

/** Returns a client that sends the access token, and on a 401 refreshes it and resends once. */
export function createSessionClient(options: SessionClientOptions): ApiClient {
  const { services, tokens, signal } = options;
  const sessionInstance = createAxiosInstance(services, signal);
  // Refreshes and resends bypass the session's interceptors, so a second 401 cannot loop.
  const plainInstance = createAxiosInstance(services, signal);
  let accessToken = tokens.accessToken;
  let sharedRefresh: Promise<boolean> | null = null;

  /** Resolves to whether the server issued a token. Rejects if it was unreachable. */
  async function renewAccessToken(): Promise<boolean> {
    try {
      const { data } = await refreshAccessToken({
        client: createClient({ axios: plainInstance, throwOnError: true }),
        body: { refreshToken: tokens.refreshToken },
      });
      accessToken = data.accessToken;
      return true;
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure.kind !== 'response') {
        throw error;
      }
      if (failure.code === 'invalid_token') {
        options.onRefreshRejected();
      }
      return false;
    } finally {
      sharedRefresh = null;
    }
  }

  async function resendUnauthorized(error: unknown): Promise<AxiosResponse> {
    if (!isAxiosError(error) || error.response?.status !== 401) {
      throw error;
    }
    const { config } = error.response;
    // A request that carried an older token needs only the current one.
    if (config.headers.Authorization === `Bearer ${accessToken}`) {
      sharedRefresh ??= renewAccessToken();
      if (!(await sharedRefresh)) {
        throw error;
      }
    }
    config.headers.Authorization = `Bearer ${accessToken}`;
    return plainInstance.request(config);
  }

  sessionInstance.interceptors.request.use(config => {
    config.headers.Authorization = `Bearer ${accessToken}`;
    return config;
  });
  sessionInstance.interceptors.response.use(null, resendUnauthorized);
  sessionInstance.interceptors.response.use(
    response => {
      options.onReachability(true);
      return response;
    },
    (error: unknown) => {
      const failure = classifyFailure(error);
      if (failure.kind === 'unreachable') {
        options.onReachability(false);
      } else if (!isTransientFailure(failure)) {
        options.onReachability(true);
      }
      throw error;
    },
  );
  return createClient({ axios: sessionInstance, throwOnError: true });
}
