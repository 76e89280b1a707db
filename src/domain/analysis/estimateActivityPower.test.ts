import {
  createActivityData,
  createWeatherRecord,
} from '../../../__tests__/support/activityFixtures';
import {completeTask} from '../task';
import {replaceEstimatedPower} from './estimateActivityPower';

/** With the fixture's rider, the total mass is 85 kg. */
const SETUP = {massKg: 9, cda: 0.32, crr: 0.005};

function estimateLastPowerW(section, weatherRecords = []) {
  const savedData = {
    ...createActivityData([{durationS: 120, ...section}]),
    weatherRecords,
  };
  const {data} = completeTask(replaceEstimatedPower(savedData, SETUP));
  return data.samples.at(-1).estPowerW;
}

it('estimates a flat road without weather', () => {
  // (85 × 9.81 × 0.005 + 0.196 × 10²) × 10 ÷ 0.976
  expect(estimateLastPowerW({speedMs: 10})).toBe(244);
});

it('takes the grade from the elevation', () => {
  // (45.8 + 0.196 × 4²) × 4 ÷ 0.976
  expect(estimateLastPowerW({speedMs: 4, gradePct: 5})).toBe(201);
});

it('takes the headwind from the latest weather record', () => {
  const records = [
    createWeatherRecord(),
    createWeatherRecord({t: 60, windSpeedMs: 5}),
  ];

  // (4.17 + 0.196 × 15²) × 10 ÷ 0.976
  expect(estimateLastPowerW({speedMs: 10}, records)).toBe(495);
});

it('adds no estimate to a sample with measured power', () => {
  expect(estimateLastPowerW({speedMs: 10, powerW: 200})).toBeUndefined();
});

it('keeps the other totals as they were saved', () => {
  const savedData = createActivityData([{durationS: 60, speedMs: 10}], {
    ascentM: 12,
  });

  const {derivedData} = completeTask(replaceEstimatedPower(savedData, SETUP));

  expect(derivedData.summary.ascentM).toBe(12);
});
