import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import type {FigureProps} from '../../components/Figure';
import {selectSensorStatus} from '../../core/slices/sensorStatus.slice';
import {isBatteryLow, type Sensor} from '../../domain/sensors/sensor';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useAppSelector} from '../../hooks/useStore';
import {MISSING_VALUE_TEXT} from '../../i18n/formatQuantity';
import {joinDetails} from '../../i18n/joinDetails';
import {useUnits} from '../../i18n/unitsContext';
import {SENSOR_ICONS} from './sensorIcons';
import {getSensorFigure} from './sensorReadouts';

interface Props {
  sensor: Sensor;
  onPress(): void;
}

function formatFigure({text, unit}: FigureProps): string {
  return unit && text !== MISSING_VALUE_TEXT ? `${text} ${unit}` : text;
}

export function SensorChip({sensor, onPress}: Props): ReactElement {
  const {t} = useTranslation(['sensors', 'common']);
  const units = useUnits();
  const {isEntitled: hasRadarAlerts} = useEntitlement('radar');
  const {connection, values} = useAppSelector(state =>
    selectSensorStatus(state, sensor.id),
  );

  const {icon, color} = SENSOR_ICONS[sensor.type];
  const isConnected = connection === 'connected';
  const iconColor = isConnected ? color : 'textSecondary';
  const figure = getSensorFigure(sensor, values, units) ?? {
    text: isConnected ? t('common:on') : MISSING_VALUE_TEXT,
  };
  const warning = joinDetails([
    sensor.type === 'radar' && !hasRadarAlerts && t('radar.locked.short'),
    isBatteryLow(values.batteryPct) && t('battery.low'),
  ]);
  const valueText =
    values.radarTargets?.length === 0
      ? t('radar.clearShort')
      : formatFigure(figure);
  const label = warning || valueText;
  return (
    <Chip
      icon={icon}
      iconColor={warning ? undefined : iconColor}
      label={label}
      accessibilityLabel={`${sensor.name}: ${label}`}
      variant={warning ? 'warning' : 'muted'}
      onPress={onPress}
    />
  );
}
