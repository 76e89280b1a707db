import times from 'lodash/times';
import {
  CORNER_POINTS,
  createPoint,
  createPoints,
  createRouteDraft,
} from '../../../__tests__/support/routeFixtures';
import {completeTask} from '../task';
import {analyzeRoute, reverseRoute} from './analyzeRoute';
import {createMatchingTrack, mergeRoadCues} from './roadCues';

function formatCues({cues}) {
  return cues.map(({turn, index}) => `${turn} at ${index}`);
}

function listCues(points, instructions?) {
  return formatCues(completeTask(analyzeRoute(points, instructions)));
}

function createInstruction(turn: string, eastM: number, northM: number) {
  return {position: createPoint(eastM, northM), cue: {turn, text: ''}};
}

describe('geometric cues', () => {
  it.each([
    ['right', [200, 200]],
    ['left', [-200, 200]],
    ['sharpLeft', [-150, 50]],
    ['uTurn', [0, 0]],
  ])('finds a %s turn', (turn, end) => {
    expect(listCues(createPoints([0, 0], [0, 200], end))).toEqual([
      `${turn} at 1`,
      'arrive at 2',
    ]);
  });

  it('ignores a bend with a radius of 100 m', () => {
    const points = times(30, index =>
      createPoint(100 * Math.cos(index / 10), 100 * Math.sin(index / 10)),
    );

    expect(listCues(points)).toEqual(['arrive at 29']);
  });

  it('ignores GPS drift at a stop', () => {
    const drift = times(40, index =>
      createPoint(5 * Math.sin(index ** 2), 300 + 5 * Math.cos(index ** 3)),
    );

    expect(
      listCues([createPoint(0, 0), ...drift, createPoint(0, 600)]),
    ).toEqual(['arrive at 41']);
  });

  it('turns to the other side on the reversed route', () => {
    expect(
      formatCues(completeTask(reverseRoute(createRouteDraft(), ''))),
    ).toEqual(['left at 1', 'arrive at 2']);
  });
});

describe('embedded cues', () => {
  it('skips an earlier pass that goes straight through the junction', () => {
    const points = createPoints(
      [0, 0],
      [0, 500],
      [0, 900],
      [0, 500],
      [300, 500],
    );

    expect(listCues(points, [createInstruction('left', 0, 500)])).toEqual([
      'left at 3',
      'arrive at 4',
    ]);
  });

  it('gives each lap its own cue', () => {
    const lap = createPoints([0, 0], [0, 300], [300, 300], [300, 0]);
    const instruction = createInstruction('right', 0, 300);

    expect(listCues([...lap, ...lap], [instruction, instruction])).toEqual([
      'right at 1',
      'right at 5',
      'arrive at 7',
    ]);
  });

  it('ignores an instruction away from the track', () => {
    const {cueSource} = completeTask(
      analyzeRoute(CORNER_POINTS, [createInstruction('left', 500, 500)]),
    );

    expect(cueSource).toBe('geometry');
  });
});

it('keeps the geometric cues where the backend matched no road', () => {
  const route = createRouteDraft(
    '',
    createPoints(
      [0, 0],
      [0, 150],
      [0, 300],
      [300, 300],
      [300, 600],
      [600, 600],
    ),
  );
  const track = completeTask(createMatchingTrack(route));

  // The track omits the route's second point, which lies on a straight line.
  const result = mergeRoadCues(route, track, {
    cues: [
      {index: 1, turn: 'keepRight'},
      {index: 4, turn: 'arrive'},
    ],
    matchedRanges: [{startIndex: 0, endIndex: 2}],
  });

  expect(formatCues(result)).toEqual([
    'keepRight at 2',
    'left at 3',
    'right at 4',
    'arrive at 5',
  ]);
});
