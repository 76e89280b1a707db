import type {ReactElement} from 'react';
import type {Segment} from '../../../contract/segments';
import {TrackThumbnail} from '../../components/map/TrackThumbnail';
import {SEGMENT_COLORS} from './segmentAppearance';

interface Props {
  segment: Segment;
}

export function SegmentThumbnail({segment}: Props): ReactElement {
  return (
    <TrackThumbnail
      outline={segment.polyline}
      icon="flag-checkered"
      color={SEGMENT_COLORS[segment.sport]}
    />
  );
}
