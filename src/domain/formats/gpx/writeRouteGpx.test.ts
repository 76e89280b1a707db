import {XMLValidator} from 'fast-xml-parser';
import {createRouteDraft} from '../../../../__tests__/support/routeFixtures';
import {formatCue} from '../../../i18n/formatCue';
import {completeTask} from '../../task';
import {convertGpxToRoute} from './convertGpxToRoute';
import {readGpx} from './readGpx';
import {writeRouteGpx} from './writeRouteGpx';

function exportRoute(route) {
  return Buffer.concat(completeTask(writeRouteGpx(route, formatCue)));
}

function reimportRoute(route) {
  return completeTask(
    convertGpxToRoute(completeTask(readGpx(exportRoute(route))), ''),
  );
}

it('writes valid XML for a name with markup characters', () => {
  const text = exportRoute(createRouteDraft('Tom & Jerry <3')).toString();

  expect(XMLValidator.validate(text)).toBe(true);
});

it('keeps the name through a reimport', () => {
  expect(reimportRoute(createRouteDraft('Tom & Jerry <3 🚲')).name).toBe(
    'Tom & Jerry <3 🚲',
  );
});

it('keeps the distance through a reimport', () => {
  expect(reimportRoute(createRouteDraft()).distanceM).toBeCloseTo(3000, 1);
});

it('keeps a named cue through a reimport', () => {
  const cue = {index: 1, turn: 'keepRight', text: 'Rechts halten'};

  const route = reimportRoute({
    ...createRouteDraft(),
    cues: [cue],
    cueSource: 'roads',
  });

  expect(route.cues[0]).toEqual(cue);
});

it('does not export geometric cues', () => {
  expect(exportRoute(createRouteDraft()).toString()).not.toContain('<wpt');
});
