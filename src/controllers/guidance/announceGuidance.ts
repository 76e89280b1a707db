import compact from 'lodash/compact';
import {selectUnits} from '../../core/slices/profile.slice';
import {getRemainingM} from '../../domain/guidance/navigation';
import type {UnitSystem} from '../../domain/units';
import {
  formatAnnouncement,
  formatSpokenDistanceAhead,
  formatSpokenWayBack,
} from '../../i18n/formatGuidance';
import {i18n} from '../../i18n/i18n';
import type {AudioQueue} from '../audio/audioQueue';
import type {ControllerContext} from '../controllerContext';
import type {GuidanceController, GuidanceEvent} from './guidanceController';

const TURN_KEY = 'turn';
const STATUS_KEY = 'guidanceStatus';

function formatStatusChange(
  {navigation, previousStatus}: GuidanceEvent,
  units: UnitSystem,
): string {
  const {status, wayBack} = navigation;
  if (status === 'wrongWay' || status === 'arrived') {
    return i18n.t(`guidance:speech.${status}`);
  }
  if (status !== 'onRoute') {
    return compact([
      status === 'offRoute' && i18n.t('guidance:speech.offRoute'),
      wayBack && formatSpokenWayBack(wayBack, units),
    ]).join(' ');
  }
  if (previousStatus === 'offRoute' || previousStatus === 'wrongWay') {
    return i18n.t('guidance:speech.rejoined');
  }
  const distance = formatSpokenDistanceAhead(getRemainingM(navigation), units);
  return i18n.t('guidance:speech.started', {distance});
}

/** Speaks each turn, and each change such as leaving the route. */
export function announceGuidance(
  {store}: ControllerContext,
  guidance: GuidanceController,
  audio: AudioQueue,
): void {
  guidance.stops.subscribe(() => audio.cancelCues(TURN_KEY));
  guidance.events.subscribe(event => {
    const units = selectUnits(store.getState());
    if (event.navigation.status !== event.previousStatus) {
      const text = formatStatusChange(event, units);
      if (event.navigation.status !== 'onRoute') {
        audio.cancelCues(TURN_KEY);
      }
      audio.enqueueCue({priority: 'turn', key: STATUS_KEY, text});
    }
    if (event.announcement) {
      const text = formatAnnouncement(event.announcement, units);
      audio.enqueueCue({priority: 'turn', key: TURN_KEY, text});
    }
  });
}
