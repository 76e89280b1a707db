import type {WeatherResponse} from '../../../contract/weather';
import {setCurrentWeather} from '../../core/slices/weather.slice';
import {type GeoPoint, measureDistanceM} from '../../domain/geo/point';
import {roundPosition} from '../../domain/geo/roundPosition';
import type {Weather} from '../../domain/weather';
import type {ControllerContext} from '../controllerContext';
import {RetryTimer} from '../retryTimer';

const REFRESH_INTERVAL_MS = 15 * 60 * 1000;
const REFRESH_DISTANCE_M = 10_000;
const MAX_AGE_MS = 3 * 60 * 60 * 1000;

interface Observation {
  weather: Weather;
  position: GeoPoint;
  /** Wall-clock time, because the monotonic clock can stop while the phone sleeps. */
  timeMs: number;
}

/** Fetches the weather for the positions that it is given. It never starts the location receiver. */
export class WeatherController {
  private readonly retryTimer: RetryTimer;
  private observation?: Observation;
  private isFetching = false;

  constructor(private readonly context: ControllerContext) {
    const {device, store} = context;
    this.retryTimer = new RetryTimer(device);
    device.connectivity.subscribe(() => this.retryTimer.resetBackoff());
    device.appState.subscribe(() => {
      if (this.observation && !this.getRecentWeather()) {
        store.dispatch(setCurrentWeather(undefined));
      }
    });
  }

  /** Returns the last value if it is less than 3 hours old. */
  getRecentWeather(): Weather | undefined {
    return this.findObservation(MAX_AGE_MS)?.weather;
  }

  /** Call with each fix. It fetches only when a refresh is due, and never rejects. */
  async updatePosition(position: GeoPoint): Promise<void> {
    const observation = this.findObservation(REFRESH_INTERVAL_MS);
    const isCurrent =
      observation &&
      measureDistanceM(observation.position, position) < REFRESH_DISTANCE_M;
    if (!isCurrent && !this.isFetching && !this.retryTimer.isWaiting()) {
      this.isFetching = true;
      await this.fetchWeather(position);
      this.isFetching = false;
    }
  }

  private findObservation(maxAgeMs: number): Observation | undefined {
    const {observation} = this;
    const timeMs = this.context.device.clock.getTimeMs();
    return observation && Math.abs(timeMs - observation.timeMs) < maxAgeMs
      ? observation
      : undefined;
  }

  private async fetchWeather(exactPosition: GeoPoint): Promise<void> {
    const {backend, device, store} = this.context;
    const position = roundPosition(exactPosition);
    try {
      const weather = await backend.sendRequest<WeatherResponse>({
        url: '/weather',
        params: position,
      });
      this.observation = {weather, position, timeMs: device.clock.getTimeMs()};
      this.retryTimer.resetBackoff();
      store.dispatch(setCurrentWeather(weather));
    } catch (error) {
      this.retryTimer.handleFailure('Fetching the weather failed', error);
      if (this.observation) {
        store.dispatch(setCurrentWeather(undefined));
      }
    }
  }
}
