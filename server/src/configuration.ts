import {type InferType, number, object, string, ValidationError} from 'yup';
import {createUrlSchema} from './createUrlSchema';
import {serviceListSchema} from './services/serviceConfiguration';

const MIN_SECRET_KEY_LENGTH = 32;

/** Has no trailing slash, so that a path can be appended. */
const baseUrlSchema = createUrlSchema('https', 'http').transform(value =>
  value.replace(/\/+$/, ''),
);

export const configurationSchema = object({
  DATABASE_URL: string().required(),
  SMTP_URL: createUrlSchema('smtps', 'smtp').required(),
  MAIL_FROM: string().required(),
  PUBLIC_URL: baseUrlSchema.required(),
  SECRET_KEY: string().min(MIN_SECRET_KEY_LENGTH).required(),
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(1).max(65535).default(4000),
  TRUSTED_PROXY_COUNT: number().integer().min(0).default(0),
  WEATHER_URL: baseUrlSchema,
  FITNESS_SERVICES: serviceListSchema,
});

export type Configuration = InferType<typeof configurationSchema>;
export type Environment = Record<string, string | undefined>;

interface EnvironmentSchema<Values> {
  validateSync(value: unknown, options: object): Values;
}

/** Throws one error that names every invalid variable. An empty variable counts as unset. */
export function parseEnvironment<Values>(
  schema: EnvironmentSchema<Values>,
  environment: Environment,
): Values {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  try {
    return schema.validateSync(variables, {
      abortEarly: false,
      stripUnknown: true,
    });
  } catch (error) {
    throw error instanceof ValidationError
      ? new Error(`Invalid configuration: ${error.errors.join('; ')}`)
      : error;
  }
}
