import groupBy from 'lodash/groupBy';
import {METRIC_CATALOG} from '../../src/domain/metrics/catalog';
import {launchRecording} from '../support/recordingFixtures';
import {PRO_ATHLETE} from './scenario';
import * as scenariosByName from './scenarios';

const SCENARIOS = Object.values(scenariosByName);

const snapshots = [];

function listValues({sports, getValue, getText}) {
  return snapshots.map(snapshot =>
    sports.includes(snapshot.activity.sport)
      ? (getText ?? getValue)(snapshot)
      : undefined,
  );
}

function listKeys(metrics) {
  return metrics.map(({key}) => key);
}

beforeAll(async () => {
  for (const scenario of SCENARIOS) {
    snapshots.push(...(await scenario.recordSnapshots()));
  }
});

it('has at least 250 metrics', () => {
  expect(METRIC_CATALOG.length).toBeGreaterThanOrEqual(250);
});

it('gives every metric a value in some activity', () => {
  const emptyMetrics = METRIC_CATALOG.filter(metric =>
    listValues(metric).every(value => value === undefined),
  );

  expect(listKeys(emptyMetrics)).toEqual([]);
});

it('never calculates NaN or an infinite value', () => {
  const invalidMetrics = METRIC_CATALOG.filter(metric =>
    /NaN|Infinity/.test(listValues(metric).join()),
  );

  expect(listKeys(invalidMetrics)).toEqual([]);
});

it('gives no two numeric metrics the same series', () => {
  const groups = groupBy(
    METRIC_CATALOG.filter(({graphic}) => !graphic),
    metric =>
      listValues(metric)
        .map(value => value?.toFixed?.(6) ?? value)
        .join(),
  );

  expect(
    Object.values(groups)
      .filter(group => group.length > 1)
      .map(listKeys),
  ).toEqual([]);
});

it('shows "--" for everything but time without any source', async () => {
  const phone = await launchRecording('indoorRide', PRO_ATHLETE);
  phone.device.deviceInfo.batteryPct = undefined;
  await phone.advanceTime(40);
  phone.runtime.recorder.completeLap('manual');
  await phone.advanceTime(40);

  const metricsWithValue = METRIC_CATALOG.filter(
    ({key, family, graphic}) =>
      family !== 'time' && graphic !== 'map' && phone.readMetric(key) !== '--',
  );

  expect(listKeys(metricsWithValue)).toEqual([]);
});
