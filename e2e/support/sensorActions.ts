import type {AppDriver} from './appDriver';

/** Pairs a device from the scan results on the Sensors screen. */
export async function pairSensor(app: AppDriver, name: string) {
  await app.advanceUntilVisible(app.getButton(`Pair ${name}`));
  await app.pressButton(`Pair ${name}`);
  await app.advanceUntilVisible(app.getButton(new RegExp(`^${name} `)));
}
