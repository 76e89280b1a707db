import {AxiosError} from 'axios';
import {WINDY_WEATHER} from '../../../dev/simulators/windyWeather';

export const RETRY_AFTER_S = 120;
export const ACCOUNT = {id: 'rider', email: 'rider@example.com', tier: 'tier2'};

const ERROR_CODES = {401: 'unauthorized', 429: 'rateLimited', 500: 'internal'};

/** Answers a phone's requests on its simulated clock, so that hours of traffic take seconds. */
export class SimulatedBackend {
  isDown = false;
  errorStatus?: keyof typeof ERROR_CODES;
  /** A request is handled at once; only its response is delayed. */
  latencyMs = 0;
  segments = [];
  /** Each request with `timeMs`, its `body`, and `isAcknowledged` once the phone has a success response. */
  readonly requests = [];

  constructor(private readonly device) {
    device.http.defaults.adapter = config => this.handleRequest(config);
  }

  listRequests(urlSuffix: string) {
    return this.requests.filter(({url}) => url.endsWith(urlSuffix));
  }

  listAcknowledgedPoints() {
    return this.listRequests('/points')
      .filter(({isAcknowledged}) => isAcknowledged)
      .flatMap(({body}) => JSON.parse(body).points);
  }

  private async handleRequest(config) {
    const {method, url, data: body} = config;
    const timeMs = this.device.clock.getMonotonicMs();
    const request = {method, url, body, timeMs, isAcknowledged: false};
    this.requests.push(request);
    if (this.isDown) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (this.errorStatus) {
      throw this.createStatusError(config, this.errorStatus);
    }
    await this.waitForLatency(config);
    request.isAcknowledged = true;
    return {config, status: 200, headers: {}, data: this.createBody(url)};
  }

  private createStatusError(config, status: number) {
    return new AxiosError(`Status ${status}`, undefined, config, undefined, {
      config,
      status,
      data: {error: {code: ERROR_CODES[status]}},
      headers: {
        'content-type': 'application/json',
        ...(status === 429 && {'retry-after': String(RETRY_AFTER_S)}),
      },
    });
  }

  private async waitForLatency(config) {
    const delayMs = Math.min(this.latencyMs, config.timeout);
    if (delayMs > 0) {
      await new Promise(resolve =>
        this.device.clock.setTimeout(resolve, delayMs),
      );
    }
    if (delayMs === config.timeout) {
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    }
  }

  private createBody(url: string) {
    return {
      '/live': {token: 'share', url: 'https://example.com/l/share'},
      '/me': ACCOUNT,
      '/segments': {segments: []},
      '/segments/imports': {failedServiceNames: []},
      '/segments/nearby': {segments: this.segments, completeRadiusM: 200_000},
      '/services': {services: []},
      '/weather': WINDY_WEATHER,
    }[url];
  }
}
