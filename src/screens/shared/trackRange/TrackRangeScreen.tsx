import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useMemo,
} from 'react';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {listEndpointMarkers} from '../../../components/map/mapContent';
import {downsampleEvenly} from '../../../domain/downsample';
import {hasPosition} from '../../../domain/geo/point';
import {TrackScreen} from '../TrackScreen';
import {RangeSelector, type RangeSelectorProps} from './RangeSelector';

/** The selection is redrawn during a drag, so it has fewer points than the track. */
const MAP_POINT_COUNT = 1000;

interface Props extends RangeSelectorProps, PropsWithChildren {
  title: string;
  hint: string;
  footer: ReactNode;
}

/** Selects a stretch of an activity on its map and profile. `children` are further cards. */
export function TrackRangeScreen({
  title,
  hint,
  footer,
  children,
  ...selectorProps
}: Props): ReactElement {
  const {track, range} = selectorProps;
  const points = useMemo(
    () => downsampleEvenly(track.samples.filter(hasPosition), MAP_POINT_COUNT),
    [track],
  );

  const start = track.samples[range.startIndex];
  const end = track.samples[range.endIndex];
  const innerPoints = points.filter(({t}) => t > start.t && t < end.t);
  const selectedPoints = [start, ...innerPoints, end].filter(hasPosition);

  return (
    <TrackScreen
      title={title}
      footer={footer}
      polylines={[
        {id: 'track', points, color: 'textSecondary', width: 3, isDashed: true},
        {id: 'selection', points: selectedPoints, color: 'track'},
      ]}
      markers={listEndpointMarkers(selectedPoints)}>
      <Card title={points.length > 0 ? title : undefined}>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
        <RangeSelector {...selectorProps} />
      </Card>
      {children}
    </TrackScreen>
  );
}
