import {createTimeline, summarizeTimeline} from './timeline';

function createStep(targetPct, fields) {
  return {target: 'power', low: targetPct, high: targetPct, ...fields};
}

function summarizeSteps(steps, sport = 'ride', thresholdSpeedMs?) {
  return summarizeTimeline(
    createTimeline({sport, steps}, thresholdSpeedMs),
    sport,
  );
}

it.each([
  [100, 100],
  [50, 25],
])('gives an hour at %d percent of FTP a load of %d', (powerPct, load) => {
  expect(summarizeSteps([createStep(powerPct, {durS: 3600})]).load).toBe(load);
});

it('counts each repetition of a group', () => {
  const steps = [createStep(100, {durS: 480}), createStep(50, {durS: 240})];

  expect(summarizeSteps([{repeat: 4, steps}]).durationS).toBe(48 * 60);
});

it('estimates a distance step from the threshold pace', () => {
  const step = createStep(80, {target: 'pace', distM: 2000});

  expect(summarizeSteps([step], 'run', 5)).toMatchObject({
    durationS: 500,
    isDurationExact: false,
  });
});
