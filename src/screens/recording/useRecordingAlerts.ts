import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import {type ComponentProps, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import type {Banner} from '../../components/Banner';
import {
  selectHasWarning,
  type Warning,
  WARNINGS,
} from '../../core/selectors/warnings';
import {selectLocationStatus} from '../../core/slices/deviceStatus.slice';
import {selectHasRouteFailure} from '../../core/slices/guidance.slice';
import {isOutdoorSport, type Sport} from '../../domain/sport';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';

export type RecordingAlert = ComponentProps<typeof Banner>;

interface WarningAppearance extends Pick<RecordingAlert, 'icon' | 'variant'> {
  actionName?: 'allowLocation' | 'dismiss';
}

const APPEARANCES: Record<Warning, WarningAppearance> = {
  writeFailure: {icon: 'content-save-alert', variant: 'danger'},
  locationDenied: {
    icon: 'crosshairs-off',
    variant: 'danger',
    actionName: 'allowLocation',
  },
  locationApproximate: {
    icon: 'crosshairs-question',
    variant: 'danger',
    actionName: 'allowLocation',
  },
  locationDisabled: {icon: 'crosshairs-off'},
  storageLow: {icon: 'content-save-alert', actionName: 'dismiss'},
  bluetoothDenied: {icon: 'bluetooth-off', actionName: 'dismiss'},
  bluetoothOff: {icon: 'bluetooth-off', actionName: 'dismiss'},
  sessionExpired: {icon: 'access-point-off', actionName: 'dismiss'},
  speechFailure: {icon: 'volume-off', actionName: 'dismiss'},
};

/** A dismissed warning returns if its fault ends and recurs. */
function useWarningAlerts(): RecordingAlert[] {
  const {t} = useTranslation(['warnings', 'common']);
  const {permissions} = useRuntime();
  const warnings = useAppSelector(
    state => WARNINGS.filter(warning => selectHasWarning(state, warning)),
    shallowEqual,
  );
  const [dismissedWarnings, setDismissedWarnings] = useState<Warning[]>([]);
  if (dismissedWarnings.some(warning => !warnings.includes(warning))) {
    setDismissedWarnings(intersection(dismissedWarnings, warnings));
  }

  function createAlert(warning: Warning): RecordingAlert {
    const {actionName, ...appearance} = APPEARANCES[warning];
    const actions = {
      allowLocation: {
        label: t('common:openSettings'),
        onPress: () => permissions.requestOrOpenSettings('location'),
      },
      dismiss: {
        label: t('dismiss'),
        onPress: () => setDismissedWarnings([...dismissedWarnings, warning]),
      },
    };
    return {
      ...appearance,
      title: t(`${warning}.title`),
      message: t(`${warning}.message`),
      action: actionName && actions[actionName],
    };
  }

  return warnings
    .filter(warning => !dismissedWarnings.includes(warning))
    .map(createAlert);
}

/** Returns the faults that affect a recording of `sport`. Those that need the user come first. */
export function useRecordingAlerts(sport: Sport): RecordingAlert[] {
  const {t} = useTranslation(['recording', 'common']);
  const {guidance} = useRuntime();
  const warningAlerts = useWarningAlerts();
  const hasRouteFailure = useAppSelector(selectHasRouteFailure);
  const isSearching =
    useAppSelector(selectLocationStatus) === 'searching' &&
    isOutdoorSport(sport);
  return compact<RecordingAlert>([
    ...warningAlerts,
    hasRouteFailure && {
      icon: 'map-marker-alert',
      title: t('routeFailure.title'),
      message: t('routeFailure.message'),
      action: {label: t('common:retry'), onPress: () => guidance.reloadRoute()},
    },
    isSearching && {
      icon: 'crosshairs-off',
      title: t('location.searching.title'),
      message: t('location.searching.message'),
    },
  ]);
}
