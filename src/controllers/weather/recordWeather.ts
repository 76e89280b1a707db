import {hasPosition} from '../../domain/geo/point';
import type {Weather} from '../../domain/weather';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import type {RecorderState} from '../recording/recorderEvent';
import type {WeatherController} from './weatherController';

/** Refreshes the weather during an outdoor activity, stores each value with it and supplies the tiles. */
export function recordWeather(
  {device, repositories}: ControllerContext,
  {recorder, snapshots}: BaseControllers,
  controller: WeatherController,
): void {
  /** Outlasts failed refreshes until the activity ends. */
  let weather: Weather | undefined;
  let storedWeather: Weather | undefined;

  async function restoreWeather(activityId: string): Promise<void> {
    storedWeather = (await repositories.weather.listRecords(activityId)).at(-1);
    weather ??= storedWeather;
  }

  function storeWeather({activity, recording}: RecorderState): void {
    if (weather === undefined || weather === storedWeather) {
      return;
    }
    const previousWeather = storedWeather;
    // The first value is also the best estimate for the seconds before it arrived.
    const t = previousWeather ? recording.sample.t : 0;
    storedWeather = weather;
    repositories.weather
      .saveRecord(activity.id, {...weather, t})
      .catch(error => {
        device.logger.logError('Storing the weather failed', error);
        storedWeather = previousWeather;
      });
  }

  function refreshWeather({recording}: RecorderState): void {
    if (hasPosition(recording.sample)) {
      controller.updatePosition(recording.sample);
      weather = controller.getRecentWeather() ?? weather;
    }
  }

  snapshots.addSource(() => ({weather}));
  recorder.subscribe((event, state) => {
    if (event.type === 'opened' && event.isRecovered) {
      restoreWeather(state.activity.id).catch(error =>
        device.logger.logError('Reading the stored weather failed', error),
      );
    } else if (event.type === 'sampleAdded') {
      storeWeather(state);
    } else if (event.type === 'updated') {
      refreshWeather(state);
    } else if (event.type === 'closed') {
      weather = undefined;
      storedWeather = undefined;
    }
  });
}
