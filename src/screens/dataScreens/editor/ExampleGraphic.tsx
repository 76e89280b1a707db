import range from 'lodash/range';
import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {AreaChart} from '../../../components/charts/AreaChart';
import {GearDiagram} from '../../../components/tiles/GearDiagram';
import type {TileBody} from '../../../components/tiles/TilePanel';
import {WindDial} from '../../../components/tiles/WindDial';
import {ZoneColumns} from '../../../components/tiles/ZoneColumns';
import {getMetricAppearance} from '../../../components/tiles/metricAppearance';
import type {Metric} from '../../../domain/metrics/metric';
import {useUnits} from '../../../i18n/unitsContext';
import {useTheme} from '../../../theme/theme';
import {EXAMPLE_ZONE_INDEX, formatExampleValue} from './exampleValues';

const CHART_VALUES = range(60).map(
  index => Math.sin(index / 6) + 0.4 * Math.sin(index / 1.7),
);
const PROFILE_VALUES = range(60).map(index => index + 8 * Math.sin(index / 7));
const ZONE_DURATIONS_S = [240, 900, 1260, 600, 120];
const GEAR_POSITION = {
  frontGear: 2,
  frontGearCount: 2,
  rearGear: 5,
  rearGearCount: 12,
};
const RELATIVE_WIND_DEG = 40;
const ROUTE_PATH =
  'M14 92L72 76Q86 70 72 65L32 56Q18 51 32 45L64 36Q76 31 66 24L50 8';

interface Props {
  metric: Metric;
  body: TileBody;
}

/** The picture of a graphical tile in the editor, where nothing is being recorded. */
export function ExampleGraphic({metric, body}: Props): ReactElement {
  const {colors} = useTheme();
  const units = useUnits();
  switch (metric.graphic) {
    case 'map':
      return (
        <Svg width={body.width} height={body.height} viewBox="0 0 100 100">
          <Path
            d={ROUTE_PATH}
            fill="none"
            stroke={colors.primary}
            strokeLinecap="round"
            strokeWidth={2.5}
          />
          <Circle
            cx={52}
            cy={60.5}
            r={4.5}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={2}
          />
        </Svg>
      );
    case 'bars':
      return (
        <ZoneColumns
          body={body}
          durationsS={ZONE_DURATIONS_S}
          zoneIndex={EXAMPLE_ZONE_INDEX}
        />
      );
    case 'gears':
      return <GearDiagram body={body} position={GEAR_POSITION} />;
    case 'dial':
      return (
        <WindDial
          body={body}
          speedText={formatExampleValue(metric, units)}
          relativeWindDeg={RELATIVE_WIND_DEG}
        />
      );
    default:
      return (
        <AreaChart
          values={metric.graphic === 'profile' ? PROFILE_VALUES : CHART_VALUES}
          color={getMetricAppearance(metric).color}
        />
      );
  }
}
