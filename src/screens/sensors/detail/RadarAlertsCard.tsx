import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Text} from '../../../components/Text';
import {RADAR_ALERTS} from '../../../domain/sensors/traffic';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useRuntime} from '../../../hooks/useRuntime';
import {RadarLockedBanner} from '../RadarLockedBanner';

/** Plays each alert, so that the rider learns the sounds before the ride. */
export function RadarAlertsCard(): ReactElement {
  const {t} = useTranslation('sensors');
  const {radar} = useRuntime();
  const {isEntitled} = useEntitlement('radar');

  if (!isEntitled) {
    return <RadarLockedBanner />;
  }
  return (
    <Card title={t('radar.alertsTitle')}>
      <RowGroup>
        {RADAR_ALERTS.map(alert => (
          <ListRow
            key={alert}
            title={t(`radar.alerts.${alert}.title`)}
            subtitle={t(`radar.alerts.${alert}.message`)}
            trailing={
              <IconButton
                icon="play"
                label={t('radar.playAlert', {
                  name: t(`radar.alerts.${alert}.title`),
                })}
                variant="tinted"
                onPress={() => radar.playAlert(alert)}
              />
            }
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('radar.safetyNote')}
      </Text>
    </Card>
  );
}
