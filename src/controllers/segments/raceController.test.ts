import {createPoints} from '../../../__tests__/support/routeFixtures';
import {
  cacheSegments,
  createSegment,
  createTrackSamples,
  importTrack,
  ROAD,
  SPRINT,
} from '../../../__tests__/support/segmentFixtures';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {selectLiveSegments} from '../../core/selectors/segments';
import {setLiveScope, toggleStar} from '../../core/slices/segments.slice';

const TIMED_SPRINT = createSegment(SPRINT, {pbS: 120, recentS: 160});
const LONG = createSegment(createPoints([0, 400], [0, 2400]), {name: 'Long'});

async function launchWithSegments(segments = [TIMED_SPRINT], tier = 'tier1') {
  const phone = await launchPhone({tier});
  await cacheSegments(phone, segments);
  phone.rider.setTrack(ROAD);
  return phone;
}

/** At 10 m/s, the sprint lasts from second 50 to second 150. */
async function startRide(durationS, segments?, tier?) {
  const phone = await launchWithSegments(segments, tier);
  phone.runtime.recorder.startRecording('ride');
  await phone.moveRider(10, durationS);
  return phone;
}

function listCues({device}) {
  return device.speech.listTexts().filter(text => text.includes('Sprint'));
}

function getShownName({runtime}) {
  return selectLiveSegments(runtime.store.getState()).current?.segment.name;
}

describe('announcements', () => {
  it('speaks each stage of an effort once', async () => {
    expect(listCues(await startRide(170))).toEqual([
      'Segment ahead: Sprint. Your best is 2 minutes.',
      'Go! Sprint started.',
      'Sprint finished in 1 minute 40 seconds. A new best by 20 seconds!',
    ]);
  });

  it.each([
    [undefined, 'That is your first effort.'],
    [100, 'That equals your best.'],
    [93, '7 seconds behind your best.'],
  ])('compares the result with a best of %s s', async (pbS, expectedText) => {
    const phone = await startRide(155, [createSegment(SPRINT, {pbS})]);

    expect(listCues(phone).at(-1)).toContain(expectedText);
  });

  it('says nothing in the wrong direction', async () => {
    expect(
      listCues(await startRide(200, [createSegment(SPRINT.toReversed())])),
    ).toEqual([]);
  });

  it('says nothing to a free user', async () => {
    expect(listCues(await startRide(80, [TIMED_SPRINT], 'free'))).toEqual([]);
  });

  it('ignores the segments of another sport', async () => {
    expect(
      listCues(await startRide(80, [createSegment(SPRINT, {sport: 'run'})])),
    ).toEqual([]);
  });
});

describe('leaving a segment', () => {
  let phone;

  beforeEach(async () => {
    phone = await startRide(80);
    phone.rider.setTrack(createPoints([0, 300], [1000, 300]));
    await phone.moveRider(10, 20);
  });

  it('hides it', () => {
    expect(getShownName(phone)).toBeUndefined();
  });

  it('speaks nothing', () => {
    expect(listCues(phone).at(-1)).toBe('Go! Sprint started.');
  });
});

it('shows a best time that arrives during the approach', async () => {
  const phone = await startRide(30, [createSegment()]);

  await cacheSegments(phone, [TIMED_SPRINT]);
  await phone.runtime.race.loadSegments();
  await phone.advanceTime(1);

  expect(phone.readMetric('segmentBestTime')).toBe('2:00');
});

describe('the gap', () => {
  it.each([
    ['segmentTime', '0:50'],
    ['segmentDistanceLeft', '0.50'],
    ['segmentGapToBest', '-0:10'],
    ['segmentGapToRecent', '-0:30'],
    // 50 s, plus the remaining 60 s at half of the gain so far.
    ['segmentProjectedTime', '1:45'],
  ])(
    'assumes an even pace for a total time: %s is %s halfway',
    async (key, expectedText) => {
      expect((await startRide(100)).readMetric(key)).toBe(expectedText);
    },
  );

  it('compares with a recorded effort at the same distance', async () => {
    const phone = await launchWithSegments([createSegment()]);
    // The earlier effort lost 30 s at 200 m.
    await importTrack(
      phone,
      createTrackSamples(ROAD).map(sample => ({
        ...sample,
        t: sample.t + (sample.t > 70 ? 30 : 0),
      })),
    );

    phone.runtime.recorder.startRecording('ride');
    await phone.moveRider(10, 100);

    expect(phone.readMetric('segmentGapToBest')).toBe('-0:30');
  });

  it('races an earlier lap of the same recording after a restart', async () => {
    const loop = createPoints(
      [0, 0],
      [0, 1200],
      [100, 1200],
      [100, -200],
      [0, -200],
      [0, 0],
    );
    const phone = await launchWithSegments();
    phone.rider.setTrack(loop);
    phone.runtime.recorder.startRecording('ride');
    await phone.moveRider(10, 200);

    await phone.restartApp();
    await phone.moveRider(10, 100);

    expect(phone.readMetric('segmentRecentTime')).toBe('1:40');
  });
});

describe('interruptions', () => {
  it('keeps the clock running through a pause', async () => {
    const phone = await startRide(100);

    await phone.moveRider(0, 60);

    expect(phone.readMetric('segmentTime')).toBe('1:50');
  });

  it('continues through a GPS gap', async () => {
    const phone = await startRide(80);

    phone.rider.hasSignal = false;
    await phone.advanceTime(40);
    phone.rider.hasSignal = true;
    await phone.advanceTime(35);

    expect(listCues(phone).at(-1)).toContain('1 minute 40 seconds');
  });

  it('continues an effort after a restart', async () => {
    const phone = await startRide(80);

    await phone.restartApp(20);
    await phone.advanceTime(55);

    expect(listCues(phone).at(-1)).toContain('1 minute 40 seconds');
  });

  it('stores the same effort that it timed live', async () => {
    const phone = await startRide(80);
    const events = [];
    phone.runtime.race.subscribe(event => events.push(event));
    await phone.moveRider(0, 20);
    await phone.moveRider(7.3, 110);

    const {id} = await phone.saveActivity();
    await phone.runtime.effortFinder.updateEfforts();

    const {startT, elapsedS} = events.at(-1).effort;
    expect(
      await phone.runtime.repositories.efforts.listActivityEfforts(id),
    ).toMatchObject([{startT, elapsedS}]);
  });
});

describe('choosing a segment', () => {
  it('shows the latest of overlapping segments', async () => {
    expect(getShownName(await startRide(100, [TIMED_SPRINT, LONG]))).toBe(
      'Long',
    );
  });

  it('prefers a starred segment', async () => {
    const phone = await startRide(80, [TIMED_SPRINT, LONG]);

    phone.runtime.store.dispatch(toggleStar('Sprint'));
    await phone.advanceTime(20);

    expect(getShownName(phone)).toBe('Sprint');
  });

  it('switches to a nearby segment', async () => {
    const phone = await startRide(55, [TIMED_SPRINT, LONG]);

    phone.runtime.race.chooseSegment('Long');

    expect(getShownName(phone)).toBe('Long');
  });

  it('releases a nearby choice when another segment starts', async () => {
    const phone = await startRide(10, [TIMED_SPRINT, LONG]);

    phone.runtime.race.chooseSegment('Long');
    await phone.advanceTime(45);

    expect(getShownName(phone)).toBe('Sprint');
  });

  it('releases the choice after its finish', async () => {
    const phone = await startRide(100, [TIMED_SPRINT, LONG]);

    phone.runtime.race.chooseSegment('Sprint');
    await phone.advanceTime(70);

    expect(getShownName(phone)).toBe('Long');
  });

  it.each(['starred', 'off'])(
    'hides an unstarred segment with the scope %s',
    async scope => {
      const phone = await startRide(80);

      phone.runtime.store.dispatch(setLiveScope(scope));
      await phone.advanceTime(2);

      expect(getShownName(phone)).toBeUndefined();
    },
  );
});
