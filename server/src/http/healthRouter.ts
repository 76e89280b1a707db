import {Router} from 'express';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from './apiError';

export function createHealthRouter({
  database,
  logger,
}: ServerDependencies): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await database.query('SELECT 1');
    } catch (error) {
      logger.warn({err: error}, 'The health check failed');
      throw new ApiError(503, 'unavailable', 'The database is unreachable');
    }
    response.json({status: 'ok'});
  });
}
