import type {IconName} from '../../components/Icon';
import type {SensorType} from '../../domain/sensors/sensor';
import type {ColorName} from '../../theme/colors';

export const SENSOR_ICONS: Record<
  SensorType,
  {icon: IconName; color: ColorName}
> = {
  trainer: {icon: 'bike-fast', color: 'power'},
  hr: {icon: 'heart', color: 'heartRate'},
  footpod: {icon: 'shoe-sneaker', color: 'cadence'},
  power: {icon: 'lightning-bolt', color: 'power'},
  speed: {icon: 'speedometer', color: 'speed'},
  cadence: {icon: 'autorenew', color: 'cadence'},
  radar: {icon: 'radar', color: 'success'},
  shifting: {icon: 'cog-outline', color: 'primary'},
  tire: {icon: 'tire', color: 'primary'},
  glasses: {icon: 'sunglasses', color: 'primary'},
};
