import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Connectivity } from '../../src/Services/device-services';
import { type HttpRequest, parseRequest, settleResponse } from './axios-messages';

/**
 * - `offline`: airplane mode.
 * - `hanging`: the phone reports a connection, and no request gets a response.
 * - `captive-portal`: every request gets status 200 with an HTML page.
 */
export type NetworkCondition = 'online' | 'offline' | 'hanging' | 'captive-portal';

/**
 * - `drop-request`: the request fails without reaching the server.
 * - `hang-request`: the request never reaches the server and times out.
 * - `lose-response`: the server handles the request, then the connection fails.
 * - `hang-response`: the server handles the request, which then times out.
 * - An object: that response is returned in place of the server's.
 */
export type NetworkFault =
  | 'drop-request'
  | 'hang-request'
  | 'lose-response'
  | 'hang-response'
  | { status: number; body?: unknown };

/** Matched against `METHOD /path`: a string must be equal, such as `POST /notes`. */
type RoutePattern = string | RegExp;

export interface FakeNetwork {
  connectivity: Connectivity;
  httpAdapter: AxiosAdapter;
  /** Also fails the requests that are hanging, so that no test waits for their timeout. */
  setCondition(condition: NetworkCondition): void;
  /** Applies `fault` to the next `requestCount` (default 1) requests that match `route`. */
  injectFault(route: RoutePattern, fault: NetworkFault, requestCount?: number): void;
  clearFaults(): void;
  /** Delays the server's next response on `route` until the returned function is called. */
  holdNextResponse(route: RoutePattern): () => void;
  /** Fails each hanging request now, with the error that its timeout would raise. */
  timeOutHangingRequests(): void;
  /** Returns the requests that the app attempted on `route`, whether or not they arrived. */
  getRequests(route: RoutePattern): HttpRequest[];
}

interface Interception {
  route: RoutePattern;
  adapter: AxiosAdapter;
  remainingCount: number;
}

function matchesRoute(request: HttpRequest, route: RoutePattern): boolean {
  const requestLine = `${request.method} ${request.path}`;
  return typeof route === 'string' ? route === requestLine : route.test(requestLine);
}

function dropRequest(config: InternalAxiosRequestConfig): Promise<never> {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {}));
}

/** Puts a controllable network between the app and `serverAdapter`. */
export function createFakeNetwork(serverAdapter: AxiosAdapter): FakeNetwork {
  let currentCondition: NetworkCondition = 'online';
  let interceptions: Interception[] = [];
  const requests: HttpRequest[] = [];
  const listeners = new Set<(isConnected: boolean) => void>();
  const timeoutCallbacks = new Set<() => void>();

  function hangRequest(config: InternalAxiosRequestConfig): Promise<never> {
    return new Promise((_resolve, reject) => {
      const timer = config.timeout ? setTimeout(timeOutRequest, config.timeout) : undefined;
      function failRequest(error: Error): void {
        clearTimeout(timer);
        timeoutCallbacks.delete(timeOutRequest);
        config.signal?.removeEventListener?.('abort', cancelRequest);
        reject(error);
      }
      function cancelRequest(): void {
        failRequest(new CanceledError());
      }
      function timeOutRequest(): void {
        const message = `timeout of ${config.timeout}ms exceeded`;
        failRequest(new AxiosError(message, AxiosError.ECONNABORTED, config, {}));
      }
      timeoutCallbacks.add(timeOutRequest);
      config.signal?.addEventListener?.('abort', cancelRequest);
    });
  }

  async function applyFault(
    fault: NetworkFault,
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    switch (fault) {
      case 'drop-request':
        return dropRequest(config);
      case 'hang-request':
        return hangRequest(config);
      case 'lose-response':
        await Promise.allSettled([serverAdapter(config)]);
        return dropRequest(config);
      case 'hang-response':
        await Promise.allSettled([serverAdapter(config)]);
        return hangRequest(config);
      default:
        return settleResponse(config, fault);
    }
  }

  function selectAdapter(request: HttpRequest): AxiosAdapter {
    const interception = interceptions.find(
      ({ route, remainingCount }) => remainingCount > 0 && matchesRoute(request, route),
    );
    if (interception === undefined) {
      return serverAdapter;
    }
    interception.remainingCount -= 1;
    return interception.adapter;
  }

  function timeOutHangingRequests(): void {
    timeoutCallbacks.forEach(timeOutRequest => timeOutRequest());
  }

  return {
    connectivity: {
      subscribe(listener) {
        listeners.add(listener);
        listener(currentCondition !== 'offline');
        return () => {
          listeners.delete(listener);
        };
      },
    },
    httpAdapter(config) {
      const request = parseRequest(config);
      requests.push(request);
      switch (currentCondition) {
        case 'online':
          return selectAdapter(request)(config);
        case 'offline':
          return dropRequest(config);
        case 'hanging':
          return hangRequest(config);
        case 'captive-portal':
          return settleResponse(config, { status: 200, body: '<html>Guest Wi-Fi</html>' });
      }
    },
    setCondition(condition) {
      const wasConnected = currentCondition !== 'offline';
      const isConnected = condition !== 'offline';
      currentCondition = condition;
      timeOutHangingRequests();
      if (isConnected !== wasConnected) {
        listeners.forEach(listener => listener(isConnected));
      }
    },
    injectFault(route, fault, requestCount = 1) {
      const adapter: AxiosAdapter = config => applyFault(fault, config);
      interceptions.push({ route, adapter, remainingCount: requestCount });
    },
    clearFaults() {
      interceptions = [];
    },
    holdNextResponse(route) {
      let releaseResponse: () => void;
      const release = new Promise<void>(resolve => {
        releaseResponse = resolve;
      });
      const adapter: AxiosAdapter = async config => {
        const response = serverAdapter(config);
        await Promise.allSettled([response, release]);
        return response;
      };
      interceptions.push({ route, adapter, remainingCount: 1 });
      return () => releaseResponse();
    },
    timeOutHangingRequests,
    getRequests: route => requests.filter(request => matchesRoute(request, route)),
  };
}
