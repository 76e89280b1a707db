import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AreaChart} from '../../components/charts/AreaChart';
import {TilePanel} from '../../components/tiles/TilePanel';
import {selectMetricText} from '../../core/selectors/metrics';
import {selectSnapshot} from '../../core/slices/live.slice';
import {useAppSelector} from '../../hooks/useStore';
import {getUnitLabel} from '../../i18n/formatQuantity';
import {joinDetails} from '../../i18n/joinDetails';
import {getMetricLabel} from '../../i18n/metricText';
import {useUnits} from '../../i18n/unitsContext';
import {LiveValueTile} from './LiveValueTile';
import type {TileProps} from './tileProps';

/** Keeps a flat road from looking like a mountain range. */
const MIN_SPAN_M = 30;

export function RiddenProfileTile({metricKey, size}: TileProps): ReactElement {
  const {t} = useTranslation();
  const unit = getUnitLabel('elevation', useUnits());
  const profileM = useAppSelector(
    state => selectSnapshot(state)?.analysis?.terrain?.profileM,
  );
  const elevation = useAppSelector(state => selectMetricText(state, metricKey));
  const ascent = useAppSelector(state => selectMetricText(state, 'ascent'));

  if (profileM === undefined || profileM.length < 2) {
    return <LiveValueTile metricKey={metricKey} size={size} />;
  }
  return (
    <TilePanel
      size={size}
      label={getMetricLabel(metricKey)}
      detail={joinDetails([
        `${elevation} ${unit}`,
        t('ascentUp', {ascent: `${ascent} ${unit}`}),
      ])}>
      {() => (
        <AreaChart values={profileM} color="elevation" minSpan={MIN_SPAN_M} />
      )}
    </TilePanel>
  );
}
