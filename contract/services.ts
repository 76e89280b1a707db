import {type InferType, object, string} from 'yup';

/** The deep link that returns the result of an authorization to the app. */
export const SERVICE_CALLBACK_URL = 'switchback://services/callback';

export const connectionRequestSchema = object({
  /** The query string of the deep link, unchanged. */
  callbackQuery: string().required(),
});

export type ConnectionRequest = InferType<typeof connectionRequestSchema>;

export interface FitnessService {
  id: string;
  name: string;
  isConnected: boolean;
}

export interface ServiceListResponse {
  services: FitnessService[];
}

export interface AuthorizationResponse {
  /** The service's consent page, for the system browser. */
  url: string;
}
