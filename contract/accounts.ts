import {type InferType, object, string} from 'yup';
import type {Tier} from './entitlements';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;
/** RFC 5321 limits a path to 256 octets, including its angle brackets. */
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = string()
  .trim()
  .lowercase()
  .max(MAX_EMAIL_LENGTH)
  .email()
  .required();

export const codeRequestSchema = object({email: emailSchema});

export const codeVerificationSchema = object({
  email: emailSchema,
  code: string()
    .trim()
    .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`))
    .required(),
});

export type CodeRequest = InferType<typeof codeRequestSchema>;
export type CodeVerification = InferType<typeof codeVerificationSchema>;

export interface Account {
  id: string;
  email: string;
  tier: Tier;
  /** ISO 8601. Null if the tier does not expire. */
  tierExpiresAt: string | null;
}

export interface SignInResponse {
  token: string;
  account: Account;
}
