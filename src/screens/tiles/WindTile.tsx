import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TilePanel} from '../../components/tiles/TilePanel';
import {WindDial} from '../../components/tiles/WindDial';
import type {RootState} from '../../core/rootReducer';
import {selectMetricText} from '../../core/selectors/metrics';
import {selectSnapshot} from '../../core/slices/live.slice';
import {getRelativeWindDeg} from '../../domain/metrics/families/weather';
import {useAppSelector} from '../../hooks/useStore';
import {getUnitLabel} from '../../i18n/formatQuantity';
import {getMetricLabel} from '../../i18n/metricText';
import {useUnits} from '../../i18n/unitsContext';
import {LiveValueTile} from './LiveValueTile';
import type {TileProps} from './tileProps';

/** Smaller changes of heading do not redraw the arrow. */
const ANGLE_STEP_DEG = 10;
const SIDES = ['ahead', 'right', 'behind', 'left'] as const;

function selectRelativeWindDeg(state: RootState): number | undefined {
  const snapshot = selectSnapshot(state);
  const angleDeg = snapshot && getRelativeWindDeg(snapshot);
  return angleDeg && Math.round(angleDeg / ANGLE_STEP_DEG) * ANGLE_STEP_DEG;
}

export function WindTile({metricKey, size}: TileProps): ReactElement {
  const {t} = useTranslation('dataScreens');
  const unit = getUnitLabel('windSpeed', useUnits());
  const speedText = useAppSelector(state => selectMetricText(state, metricKey));
  const relativeWindDeg = useAppSelector(selectRelativeWindDeg);

  if (relativeWindDeg === undefined) {
    return <LiveValueTile metricKey={metricKey} size={size} />;
  }
  const side = SIDES[Math.round(relativeWindDeg / 90) % SIDES.length];
  return (
    <TilePanel
      size={size}
      label={getMetricLabel(metricKey)}
      detail={unit}
      spokenValue={`${speedText} ${unit} ${t(`tiles.windFrom.${side}`)}`}>
      {body => (
        <WindDial
          body={body}
          speedText={speedText}
          relativeWindDeg={relativeWindDeg}
        />
      )}
    </TilePanel>
  );
}
