import type {GuidanceStatus} from '../../src/domain/guidance/guidance';
import type {SimulatedPhone} from '../simulators/simulatedPhone';

/** Times are on the scale of the column `t`. */
export interface NavigationReport {
  offRouteWarningCount: number;
  arrivalTimeS?: number;
  utterances: {t: number; text: string}[];
}

/** Call as the recording starts, at `startT`. Returns a function that creates the report. */
export function observeNavigation(
  {device, runtime}: SimulatedPhone,
  startT: number,
): () => NavigationReport {
  const startMs = device.clock.getMonotonicMs();
  const convertToT = (monotonicMs: number): number =>
    startT + Math.floor((monotonicMs - startMs) / 1000);
  const changes: {t: number; status: GuidanceStatus}[] = [];
  runtime.guidance.events.subscribe(
    ({navigation: {status}, previousStatus}) => {
      if (status !== previousStatus) {
        changes.push({t: convertToT(device.clock.getMonotonicMs()), status});
      }
    },
  );
  return () => ({
    offRouteWarningCount: changes.filter(({status}) => status === 'offRoute')
      .length,
    arrivalTimeS: changes.findLast(({status}) => status === 'arrived')?.t,
    utterances: device.speech.utterances.map(utterance => ({
      t: convertToT(utterance.startMs),
      text: utterance.text,
    })),
  });
}
