import type {IconName} from '../../components/Icon';
import {TURN_ICONS} from '../../components/turnIcons';
import type {UpcomingCue} from '../../domain/guidance/course';
import {findActiveCue, type Navigation} from '../../domain/guidance/navigation';
import type {WayBack} from '../../domain/guidance/wayBack';
import type {UnitSystem} from '../../domain/units';
import {formatCompassPoint} from '../../i18n/formatCompassPoint';
import {formatShortCue} from '../../i18n/formatCue';
import {
  formatDistanceAhead,
  formatRelativeDirection,
} from '../../i18n/formatGuidance';
import {i18n} from '../../i18n/i18n';

/** Farther from a turn than this, the banner names the current street instead. */
const MAX_TURN_PREVIEW_M = 2000;

interface BannerContent {
  icon: IconName;
  /** Clockwise. */
  iconRotationDeg?: number;
  title: string;
  message: string;
}

function describeCue(
  {cue, cueIndex, distanceM}: UpcomingCue,
  {route, detour}: Navigation,
  units: UnitSystem,
): BannerContent {
  const title = formatDistanceAhead(distanceM, units);
  const {cues} = detour?.course ?? route;
  const streetName = cueIndex > 0 && cues[cueIndex - 1].streetName;
  if (streetName && distanceM > MAX_TURN_PREVIEW_M) {
    const message = i18n.t('guidance:banner.stayOn', {streetName});
    return {icon: TURN_ICONS.straight, title, message};
  }
  return {icon: TURN_ICONS[cue.turn], title, message: formatShortCue(cue)};
}

function describeWayBack(wayBack: WayBack, units: UnitSystem): BannerContent {
  const title = formatDistanceAhead(wayBack.distanceM, units);
  if (wayBack.relativeBearingDeg === undefined) {
    const compassPoint = formatCompassPoint(wayBack.bearingDeg);
    const message = i18n.t('guidance:banner.compassDirection', {compassPoint});
    return {icon: 'compass-outline', title, message};
  }
  const direction = formatRelativeDirection(wayBack);
  return {
    icon: 'navigation',
    iconRotationDeg: wayBack.relativeBearingDeg,
    title,
    message: i18n.t('guidance:banner.relativeDirection', {direction}),
  };
}

export function describeNavigation(
  navigation: Navigation,
  units: UnitSystem,
): BannerContent {
  const {route, status, wayBack} = navigation;
  const nextCue = findActiveCue(navigation);
  if (nextCue) {
    return describeCue(nextCue, navigation, units);
  }
  if (wayBack) {
    return describeWayBack(wayBack, units);
  }
  switch (status) {
    case 'arrived':
      return {
        icon: TURN_ICONS.arrive,
        title: i18n.t('guidance:banner.arrived'),
        message: route.name,
      };
    case 'wrongWay':
      return {
        icon: TURN_ICONS.uTurn,
        title: i18n.t('guidance:banner.wrongWay'),
        message: i18n.t('guidance:banner.turnAround'),
      };
    default:
      return {
        icon: 'map-marker-path',
        title: route.name,
        message: i18n.t('guidance:banner.locating'),
      };
  }
}
