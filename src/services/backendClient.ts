import {type AxiosRequestConfig, isAxiosError} from 'axios';
import {Emitter, type Unsubscribe} from '../device/emitter';
import type {HttpClient} from '../device/http';
import {convertAxiosError} from './backendError';

/** `url` is a path on the server. */
export type BackendRequest = AxiosRequestConfig & {url: string};

export interface Session {
  accountId: string;
  token: string;
}

/** The one place that adds the bearer header. */
export class BackendClient {
  /** Set by `AccountController`. */
  session?: Session;
  private readonly sessionRejections = new Emitter<void>();

  constructor(private readonly http: HttpClient) {}

  /** Calls `listener` when the server rejects the current session. */
  onUnauthorized(listener: () => void): Unsubscribe {
    return this.sessionRejections.subscribe(listener);
  }

  /** Resolves with the response's body, or rejects with a `BackendError`. */
  async sendRequest<Result>(
    request: BackendRequest,
    session = this.session,
  ): Promise<Result> {
    try {
      const response = await this.http.request<Result>({
        ...request,
        // The token must never go to another host.
        allowAbsoluteUrls: false,
        headers: {
          ...request.headers,
          ...(session && {Authorization: `Bearer ${session.token}`}),
        },
      });
      return response.data;
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      const backendError = convertAxiosError(error);
      if (backendError.status === 401 && session && session === this.session) {
        this.sessionRejections.emit();
      }
      throw backendError;
    }
  }
}
