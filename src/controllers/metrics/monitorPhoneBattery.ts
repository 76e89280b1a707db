import {
  type PhoneBattery,
  updatePhoneBattery,
} from '../../domain/metrics/phoneBattery';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';

const PROGRESS_KEY = 'phoneBattery';
const POLL_INTERVAL_S = 60;

/** Reads the battery level once a minute during a recording, for the battery tiles. */
export function monitorPhoneBattery(
  {device}: ControllerContext,
  {recorder, snapshots}: BaseControllers,
): void {
  let phoneBattery: PhoneBattery | undefined;
  let nextPollT = 0;

  async function readBattery(t: number): Promise<void> {
    const levelPct = await device.deviceInfo.getBatteryPct();
    phoneBattery =
      levelPct === undefined
        ? undefined
        : updatePhoneBattery(phoneBattery, {t, levelPct});
    recorder.saveProgress(PROGRESS_KEY, phoneBattery ?? null);
  }

  snapshots.addSource(() => ({phoneBattery}));
  recorder.subscribe((event, {recording: {sample}}) => {
    if (event.type === 'opened') {
      phoneBattery =
        (event.progress[PROGRESS_KEY] as PhoneBattery | null) ?? undefined;
      nextPollT = sample.t + 1;
    } else if (event.type === 'updated' && sample.t >= nextPollT) {
      nextPollT = sample.t + POLL_INTERVAL_S;
      readBattery(sample.t).catch(error =>
        device.logger.logError('Reading the battery level failed', error),
      );
    }
  });
}
