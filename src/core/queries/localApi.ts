import {miniSerializeError, type SerializedError} from '@reduxjs/toolkit';
import {
  type BaseQueryApi,
  createApi,
  fakeBaseQuery,
} from '@reduxjs/toolkit/query/react';
import type {StoreDependencies} from '../storeDependencies';

/**
 * Caches data that is on the phone. Each *.queries.ts file injects its endpoints
 * and tags, so that a list refreshes after the mutation that changed it.
 */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<SerializedError>(),
  endpoints: () => ({}),
});

/** Like `createLocalQuery`, for an `operation` without a result. RTK Query rejects `undefined` as data. */
export function createLocalMutation<Argument>(
  operation: (
    argument: Argument,
    dependencies: StoreDependencies,
  ) => Promise<void>,
): ReturnType<typeof createLocalQuery<null, Argument>> {
  return createLocalQuery(async (argument, dependencies) => {
    await operation(argument, dependencies);
    return null;
  });
}

/** Adapts `operation` to a `queryFn` that logs a failure and returns it as state. */
export function createLocalQuery<Result, Argument>(
  operation: (
    argument: Argument,
    dependencies: StoreDependencies,
  ) => Promise<Result>,
): (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{data: Result} | {error: SerializedError}> {
  return async (argument, {extra, endpoint}) => {
    const dependencies = extra as StoreDependencies;
    try {
      return {data: await operation(argument, dependencies)};
    } catch (error) {
      dependencies.device.logger.logError(`Endpoint ${endpoint} failed`, error);
      return {error: miniSerializeError(error)};
    }
  };
}
