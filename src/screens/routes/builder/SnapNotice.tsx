import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconBadge} from '../../../components/IconBadge';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';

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
  return (
    <View role="alert">
      {waypointErrorCode ? (
        <ListRow
          title={t(`builder.errors.${waypointErrorCode}`)}
          subtitle={t('builder.changePoints')}
          leading={<IconBadge icon="map-marker-alert-outline" color="danger" />}
        />
      ) : (
        <ListRow
          title={t('builder.errors.unreachable')}
          subtitle={t('builder.snapLater')}
          leading={<IconBadge icon="cloud-off-outline" color="danger" />}
          trailing={
            <IconButton
              icon="refresh"
              label={t('builder.snap')}
              variant="tinted"
              onPress={onRetry}
            />
          }
        />
      )}
    </View>
  );
}
