import type {ReactElement} from 'react';
import {LockedTile} from '../../../components/tiles/LockedTile';
import {TilePanel} from '../../../components/tiles/TilePanel';
import {ValueTile} from '../../../components/tiles/ValueTile';
import {selectProfile} from '../../../core/slices/profile.slice';
import {selectTier} from '../../../core/slices/subscription.slice';
import {getMetric} from '../../../domain/metrics/catalog';
import {isMetricLocked} from '../../../domain/metrics/metricAccess';
import {getHrZones, getPowerZones} from '../../../domain/profile';
import {useAppSelector} from '../../../hooks/useStore';
import {getMetricLabel} from '../../../i18n/metricText';
import type {TileProps} from '../../tiles/tileProps';
import {ExampleGraphic} from './ExampleGraphic';
import {EXAMPLE_ZONE_INDEX, formatExampleValue} from './exampleValues';

export function ExampleTile({metricKey, size}: TileProps): ReactElement {
  const profile = useAppSelector(selectProfile);
  const tier = useAppSelector(selectTier);
  const metric = getMetric(metricKey);

  if (isMetricLocked(metric, tier)) {
    return <LockedTile metric={metric} size={size} />;
  }
  if (metric.graphic) {
    return (
      <TilePanel size={size} label={getMetricLabel(metricKey)}>
        {body => <ExampleGraphic metric={metric} body={body} />}
      </TilePanel>
    );
  }
  const zones = {hr: getHrZones(profile), power: getPowerZones(profile)};
  return (
    <ValueTile
      metric={metric}
      size={size}
      text={formatExampleValue(metric, profile.units)}
      zoneCount={metric.zoneKind && zones[metric.zoneKind]?.length}
      zoneIndex={EXAMPLE_ZONE_INDEX}
    />
  );
}
