import compression from 'compression';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import helmet from 'helmet';
import type { AppDependencies } from './dependencies.js';
import { MAX_BODY_BYTES, rejectUnknownRoute, sendErrorResponse } from './http/error-handler.js';
import { createRequestLogger } from './http/logging.js';
import { operations } from './operations.js';

export function createApp(dependencies: AppDependencies, servedOperations = operations): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustProxy);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(), compression(), disableCaching);

  // Every content type is parsed, so that a mislabelled body is never mistaken for an empty one.
  const bodyOptions = { limit: MAX_BODY_BYTES, type: (): boolean => true };
  // A webhook's signature covers its exact bytes.
  app.use('/webhooks', express.raw(bodyOptions));
  app.use(express.json(bodyOptions));

  for (const operation of servedOperations) {
    app[operation.method](operation.path, async (request, response) => {
      const body = await operation.handleRequest(request, dependencies);
      response.status(operation.status ?? 200).json(body);
    });
  }

  app.use(rejectUnknownRoute);
  app.use(sendErrorResponse);
  return app;
}

/** A phone's HTTP cache would keep member data on disk after sign-out. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
