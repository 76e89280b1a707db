import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';

/** Repeating the request cannot help with these. */
const WAYPOINT_ERROR_CODES = [
  'outsideRegion',
  'noRoadNearby',
  'noRoute',
  'routeTooLong',
] as const;

interface Props {
  errorCode: string;
  onRetry(): void;
}

export function SnapNotice({errorCode, onRetry}: Props): ReactElement {
  const {t} = useTranslation('routes');
  const waypointErrorCode = WAYPOINT_ERROR_CODES.find(
    code => code === errorCode,
  );
  return waypointErrorCode ? (
    <Banner
      icon="map-marker-alert-outline"
      title={t(`builder.errors.${waypointErrorCode}`)}
      message={t('builder.changePoints')}
    />
  ) : (
    <Banner
      icon="cloud-off-outline"
      title={t('builder.errors.unreachable')}
      message={t('builder.snapLater')}
      action={{label: t('builder.snap'), onPress: onRetry}}
    />
  );
}
