import {openTab, pressButton, renderApp} from './renderApp';
import {createZwo} from './workoutFiles';
import {SUBSCRIBER} from './workoutFixtures';

/** A Tuesday, in any time zone. */
const TIME_MS = Date.parse('2026-09-15T12:00');

export async function openTraining(options = SUBSCRIBER) {
  const phone = await renderApp({timeMs: TIME_MS, ...options});
  await openTab('Training');
  return phone;
}

export async function openWorkout() {
  await pressButton(/^Threshold 3 × 5/);
}

export async function importZwo({device}, steps: string) {
  device.documentPicker.selectFile('Club session.zwo', createZwo(steps));
  await pressButton('Add a workout');
  await pressButton(/^Import a file/);
}
