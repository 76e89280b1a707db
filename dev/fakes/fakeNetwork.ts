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
  private terminationCount = 0;

  constructor(
    process: FakeProcess,
    private readonly connectivity: Connectivity,
    buildConfiguration: BuildConfiguration,
  ) {
    this.http = createHttpClient(buildConfiguration);
    this.http.defaults.adapter = request => this.sendRequest(request);
    process.onTermination(() => this.terminationCount++);
  }

  private async sendRequest(
    request: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (request.baseURL && this.connectivity.isOnline()) {
      const response = await this.forwardRequest(request);
      if (this.connectivity.isOnline() && !this.areResponsesLost) {
        return response;
      }
    }
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  }

  /** Never settles if the process ends first, so that none of its code runs afterwards. */
  private forwardRequest(
    request: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const {terminationCount} = this;
    this.requests.push(request);
    return axios
      .getAdapter(['xhr', 'fetch'])(request)
      .finally(() =>
        terminationCount === this.terminationCount
          ? undefined
          : new Promise(() => {}),
      );
  }
}
