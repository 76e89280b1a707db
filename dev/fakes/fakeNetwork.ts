import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {BuildConfiguration} from '../../src/device/buildConfiguration';
import type {Connectivity} from '../../src/device/connectivity';
import {createHttpClient, type HttpClient} from '../../src/device/http';
import type {FakeProcess} from './fakeProcess';

/** Carries real requests while the phone is online. Without a server URL it opens no socket. */
export class FakeNetwork {
  readonly http: HttpClient;
  /** Every request that left the phone. */
  readonly requests: InternalAxiosRequestConfig[] = [];
  /** The server handles each request, but the app sees a network error. */
  areResponsesLost = false;

  constructor(
    private readonly process: FakeProcess,
    private readonly connectivity: Connectivity,
    buildConfiguration: BuildConfiguration,
  ) {
    this.http = createHttpClient(buildConfiguration);
    this.http.defaults.adapter = request => this.sendRequest(request);
  }

  private async sendRequest(
    request: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (request.baseURL && this.connectivity.isOnline()) {
      this.requests.push(request);
      const response = await this.process.bindPromise(
        axios.getAdapter(['xhr', 'fetch'])(request),
      );
      if (this.connectivity.isOnline() && !this.areResponsesLost) {
        return response;
      }
    }
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  }
}
