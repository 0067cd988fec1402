import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs JSON lines to `destination`, or to standard output. Log an error under the key `err`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs each request's route pattern, but not its URL, headers, body or client address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method }),
      res: (response: Response) => ({
        route: (response.req.route as { path: string } | undefined)?.path,
        statusCode: response.statusCode,
      }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}

/**
 * Keeps an error's code, stack and cause. Its other properties can hold row values or HTTP bodies,
 * and an SMTP error's message quotes the recipient.
 */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return {
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(/[\w.'+-]+@[\w.-]+/g, '[email]'),
    cause: serializeError(error.cause),
  };
}
