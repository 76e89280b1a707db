import {type AnySchema, type InferType, ValidationError} from 'yup';
import {ApiError} from './apiError';

/** yup's message for a wrong type quotes the whole value. */
const MAX_MESSAGE_LENGTH = 200;

/** Casts a body, query or path parameters to `schema` and drops unknown keys, or answers 400. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(input ?? {}, {stripUnknown: true});
  } catch (error) {
    if (error instanceof ValidationError) {
      const message = error.message.slice(0, MAX_MESSAGE_LENGTH);
      throw new ApiError(400, 'invalidRequest', message);
    }
    // yup's transforms, such as trim, run before its type check.
    if (error instanceof TypeError) {
      throw new ApiError(400, 'invalidRequest', 'A value has the wrong type');
    }
    throw error;
  }
}
