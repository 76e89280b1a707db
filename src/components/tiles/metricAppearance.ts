import type {
  GraphicKind,
  Metric,
  MetricFamily,
} from '../../domain/metrics/metric';
import type {ColorName} from '../../theme/colors';
import type {IconName} from '../Icon';

interface MetricAppearance {
  icon: IconName;
  color: ColorName;
}

const FAMILY_APPEARANCES: Record<MetricFamily, MetricAppearance> = {
  time: {icon: 'timer-outline', color: 'primary'},
  distance: {icon: 'map-marker-distance', color: 'primary'},
  speed: {icon: 'speedometer', color: 'speed'},
  pace: {icon: 'run-fast', color: 'speed'},
  heartRate: {icon: 'heart', color: 'heartRate'},
  power: {icon: 'lightning-bolt', color: 'power'},
  estimatedPower: {icon: 'calculator-variant', color: 'power'},
  pedaling: {icon: 'bike-pedal-clipless', color: 'power'},
  cadence: {icon: 'autorenew', color: 'cadence'},
  elevation: {icon: 'terrain', color: 'elevation'},
  climb: {icon: 'slope-uphill', color: 'elevation'},
  navigation: {icon: 'navigation-variant', color: 'primary'},
  workout: {icon: 'chart-timeline-variant', color: 'power'},
  trainer: {icon: 'home-lightning-bolt-outline', color: 'power'},
  segment: {icon: 'flag-checkered', color: 'track'},
  radar: {icon: 'radar', color: 'success'},
  shifting: {icon: 'cog-outline', color: 'primary'},
  tires: {icon: 'tire', color: 'primary'},
  weather: {icon: 'weather-partly-cloudy', color: 'speed'},
  energy: {icon: 'fire', color: 'track'},
  device: {icon: 'cellphone', color: 'textSecondary'},
};

const GRAPHIC_ICONS: Record<GraphicKind, IconName> = {
  map: 'map-outline',
  profile: 'chart-areaspline-variant',
  chart: 'chart-areaspline',
  bars: 'chart-bar',
  dial: 'compass-outline',
  gears: 'cogs',
};

export function getMetricAppearance({
  family,
  graphic,
}: Metric): MetricAppearance {
  const {icon, color} = FAMILY_APPEARANCES[family];
  return {icon: graphic ? GRAPHIC_ICONS[graphic] : icon, color};
}
