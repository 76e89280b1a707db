import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  listEndpointMarkers,
  type MapPolyline,
} from '../../../components/map/mapContent';
import type {ActivityReview} from '../../../core/queries/activities.queries';
import type {ChartPoint} from '../../../domain/analysis/chartSeries';
import {hasPosition} from '../../../domain/geo/point';
import {decodePolyline} from '../../../domain/geo/polyline';
import {TrackScreen, type TrackScreenProps} from '../../shared/TrackScreen';
import {ScrubContext} from './scrubContext';

interface Props extends Pick<TrackScreenProps, 'renderActions' | 'children'> {
  review: ActivityReview;
}

/** Holds the scrubbed point, so that scrubbing renders the map and the charts but no other card. */
export function ActivityFrame({
  review: {activity, analysis},
  ...screenProps
}: Props): ReactElement {
  const {t} = useTranslation(['common', 'history']);
  const [selectedPoint, setPoint] = useState<ChartPoint>();
  const track = analysis?.track ?? activity.outline;
  const polylines = useMemo(
    (): MapPolyline[] => [
      {id: 'track', points: decodePolyline(track), color: 'track'},
    ],
    [track],
  );

  // A point from before a trim is no longer part of the series.
  const point = analysis?.series.points.find(item => item === selectedPoint);
  const markers = listEndpointMarkers(polylines[0].points);
  if (point && hasPosition(point)) {
    markers.push({
      id: 'scrubber',
      kind: 'scrubber',
      point,
      label: t('history:charts.marker'),
    });
  }

  return (
    <ScrubContext value={{point, setPoint}}>
      <TrackScreen
        {...screenProps}
        // Over a map, the title appears only once the name scrolls away.
        title={track ? activity.name : t(`sports.${activity.sport}`)}
        polylines={polylines}
        markers={markers}
      />
    </ScrubContext>
  );
}
