import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs the route pattern, never the URL, which can contain tokens and coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('close', () =>
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        'Request completed',
      ),
    );
    next();
  };
}
