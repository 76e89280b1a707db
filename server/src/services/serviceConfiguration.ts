import {array, type InferType, mixed, object, string} from 'yup';
import {createUrlSchema} from '../createUrlSchema';

const httpUrlSchema = createUrlSchema('https', 'http');

function isStringRecord(value: unknown): value is Record<string, string> {
  return (
    typeof value === 'object' &&
    Object.values(value ?? {}).every(field => typeof field === 'string')
  );
}

// yup's default message for a wrong type quotes the value, which holds credentials here.
const serviceSchema = object({
  id: string()
    .matches(/^[\w-]+$/)
    .required(),
  name: string().required(),
  authorizationUrl: httpUrlSchema.required(),
  tokenUrl: httpUrlSchema.required(),
  revocationUrl: httpUrlSchema,
  uploadUrl: httpUrlSchema.required(),
  segmentsUrl: httpUrlSchema,
  scope: string().required(),
  clientId: string().required(),
  clientSecret: string().required(),
  /** Sent with each upload. `{name}` in a value stands for the activity's name. */
  formFields: mixed(isStringRecord).default({}),
}).typeError(({path}) => `${path} must be an object`);

export const serviceListSchema = array(serviceSchema)
  .json()
  .typeError(({path}) => `${path} must be a JSON array`)
  .default([]);

export type ServiceConfiguration = InferType<typeof serviceSchema>;
