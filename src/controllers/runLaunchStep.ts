import type {DeviceServices} from '../device/deviceServices';

const LAUNCH_STEP_TIMEOUT_MS = 1000;

/** Resolves once `step` has ended, has failed or has run for a second. A slow step continues. */
export function runLaunchStep(
  {clock, logger}: DeviceServices,
  stepName: string,
  step: () => unknown,
): Promise<void> {
  async function runStep(): Promise<void> {
    try {
      await step();
    } catch (error) {
      logger.logError(`Launch step ${stepName} failed`, error);
    }
  }

  return new Promise(resolve => {
    const cancelTimeout = clock.setTimeout(resolve, LAUNCH_STEP_TIMEOUT_MS);
    runStep().then(() => {
      cancelTimeout();
      resolve();
    });
  });
}
