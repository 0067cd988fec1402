import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface HttpRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
  accessToken: string | undefined;
  idempotencyKey: string | undefined;
}

export interface HttpResponse {
  status: number;
  /** A string is sent as HTML, and any other value as JSON. */
  body?: unknown;
}

function readHeader(config: InternalAxiosRequestConfig, name: string): string | undefined {
  const value = config.headers.get(name);
  return typeof value === 'string' ? value : undefined;
}

/** Returns the request that a server would receive for the adapter argument `config`. */
export function parseRequest(config: InternalAxiosRequestConfig): HttpRequest {
  const url = new URL(axios.getUri(config));
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    accessToken: readHeader(config, 'Authorization')?.replace('Bearer ', ''),
    idempotencyKey: readHeader(config, 'Idempotency-Key'),
  };
}

/** Resolves or rejects by `config.validateStatus`, as axios's own adapters do. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, body = '' }: HttpResponse,
): Promise<AxiosResponse> {
  const isText = typeof body === 'string';
  const response: AxiosResponse = {
    config,
    status,
    statusText: '',
    headers: body === '' ? {} : { 'content-type': isText ? 'text/html' : 'application/json' },
    data: isText ? body : JSON.stringify(body),
  };
  if (config.validateStatus?.(status) === false) {
    const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
    const message = `Request failed with status code ${status}`;
    return Promise.reject(new AxiosError(message, code, config, {}, response));
  }
  return Promise.resolve(response);
}
