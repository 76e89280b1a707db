import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {exportBytes} from './activityFiles';
import {createActivityData} from './activityFixtures';

/** 1 km in 100 s, a pause of 60 s, and 500 m in 100 s. */
export const SECTIONS = [
  {
    durationS: 100,
    speedMs: 10,
    gradePct: 5,
    hr: 140,
    powerW: 200,
    cadence: 90,
    eleAccuracyM: 4,
  },
  {pauseS: 60},
  {durationS: 100, speedMs: 5, hr: 160, powerW: 0, cadence: 0},
];

export async function launchWithActivity(sections = SECTIONS, activity?) {
  const phone = await launchPhone();
  await phone.runtime.activities.importActivity({
    ...createActivityData(sections, activity),
    laps: [{endT: 50, trigger: 'manual'}],
  });
  return phone;
}

export async function exportSections(format, sections?, activity?) {
  return exportBytes(await launchWithActivity(sections, activity), format);
}
