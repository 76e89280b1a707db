import {mergeServiceTimes} from './effort';

const RECORDED = {
  best: {elapsedS: 100.4, splitsS: [0, 100.4]},
  recent: {elapsedS: 120, splitsS: [0, 120]},
};
const RECENT_START_MS = Date.parse('2026-09-10');

function mergeTimes(serviceTimes, recorded = RECORDED) {
  return mergeServiceTimes(recorded, RECENT_START_MS, serviceTimes);
}

it.each([
  ['a faster service time', 90, {elapsedS: 90}],
  ['a faster recorded effort', 110, RECORDED.best],
  ['the recorded copy of the same effort', 100, RECORDED.best],
])('takes %s as the best', (_name, pbS, expected) => {
  expect(mergeTimes({pbS}).best).toEqual(expected);
});

it.each([
  ['a service time that changed later', '2026-09-11', {elapsedS: 130}],
  ['a later recorded effort', '2026-09-09', RECORDED.recent],
  ['a recorded effort over an undated time', undefined, RECORDED.recent],
])('takes %s as the most recent', (_name, recentChangedAt, expected) => {
  expect(mergeTimes({recentS: 130, recentChangedAt}).recent).toEqual(expected);
});

it('uses the service times without a recorded effort', () => {
  expect(mergeTimes({pbS: 90, recentS: 95}, {})).toEqual({
    best: {elapsedS: 90},
    recent: {elapsedS: 95},
  });
});
