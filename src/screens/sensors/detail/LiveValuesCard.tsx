import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {StatisticGrid} from '../../../components/StatisticGrid';
import type {SensorStatus} from '../../../core/slices/sensorStatus.slice';
import {isBatteryLow, type Sensor} from '../../../domain/sensors/sensor';
import {useUnits} from '../../../i18n/unitsContext';
import {SensorBadge} from '../SensorBadge';
import {SensorStatusText} from '../SensorStatusText';
import {getSensorFigure, listSensorStatistics} from '../sensorReadouts';
import {PowerSideNote} from './PowerSideNote';

interface Props {
  sensor: Sensor;
  status: SensorStatus;
}

export function LiveValuesCard({sensor, status}: Props): ReactElement {
  const {t} = useTranslation('sensors');
  const units = useUnits();
  const statistics = listSensorStatistics(sensor, status.values);
  const hasGrid = statistics.length > 1;
  const figure = getSensorFigure(sensor, status.values, units);
  return (
    <Card>
      <RowGroup>
        <ListRow
          title={t(`types.${sensor.type}`)}
          subtitle={<SensorStatusText sensor={sensor} status={status} />}
          leading={
            <SensorBadge type={sensor.type} connection={status.connection} />
          }
          trailing={!hasGrid && figure && <Figure {...figure} />}
        />
      </RowGroup>
      {hasGrid && <StatisticGrid statistics={statistics} />}
      {!status.values.measuresBothLegs && <PowerSideNote sensor={sensor} />}
      {isBatteryLow(sensor.batteryPct) && (
        <Banner
          icon="battery-alert-variant-outline"
          variant="danger"
          title={t('battery.low')}
          message={t('battery.lowMessage')}
        />
      )}
    </Card>
  );
}
