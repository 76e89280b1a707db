import {
  listEndpointMarkers,
  type MapMarker,
  type MapPolyline,
} from '../../../components/map/mapContent';
import {selectLiveSegments} from '../../../core/selectors/segments';
import {getSegmentPath} from '../../../domain/segments/segmentPath';
import {useAppSelector} from '../../../hooks/useStore';

/** Narrower than the route and the ridden track, which stay visible beneath it. */
const LINE_STYLE = {color: 'power', width: 3} as const;

interface SegmentOverlays {
  polylines: MapPolyline[];
  markers: MapMarker[];
}

/** Returns the panel's segment for the map tile. */
export function useSegmentOverlays(): SegmentOverlays {
  const segment = useAppSelector(
    state => selectLiveSegments(state)?.current?.segment,
  );
  if (segment === undefined) {
    return {polylines: [], markers: []};
  }
  const {points} = getSegmentPath(segment);
  return {
    polylines: [{id: 'segment', points, ...LINE_STYLE}],
    markers: listEndpointMarkers(points).map(marker => ({
      ...marker,
      id: `segment ${marker.id}`,
    })),
  };
}
