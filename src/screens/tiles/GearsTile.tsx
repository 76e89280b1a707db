import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {GearDiagram} from '../../components/tiles/GearDiagram';
import {TilePanel} from '../../components/tiles/TilePanel';
import {selectSnapshot} from '../../core/slices/live.slice';
import {formatGears} from '../../domain/sensors/gears';
import {useAppSelector} from '../../hooks/useStore';
import {getMetricLabel} from '../../i18n/metricText';
import {LiveValueTile} from './LiveValueTile';
import type {TileProps} from './tileProps';

export function GearsTile({metricKey, size}: TileProps): ReactElement {
  const gears = useAppSelector(
    state => selectSnapshot(state)?.sensors?.gears,
    shallowEqual,
  );

  if (gears?.rearGear === undefined) {
    return <LiveValueTile metricKey={metricKey} size={size} />;
  }
  return (
    <TilePanel
      size={size}
      label={getMetricLabel(metricKey)}
      detail={formatGears(gears)}>
      {body => <GearDiagram body={body} position={gears} />}
    </TilePanel>
  );
}
