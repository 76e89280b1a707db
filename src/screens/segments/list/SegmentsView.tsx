import type {ReactElement} from 'react';
import type {ScreenScrollProps} from '../../../components/Screen';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {LockedSegmentList} from './LockedSegmentList';
import {SegmentList} from './SegmentList';

interface Props {
  scrollProps: ScreenScrollProps;
}

export function SegmentsView({scrollProps}: Props): ReactElement {
  const {isEntitled} = useEntitlement('liveSegments');
  return isEntitled ? (
    <SegmentList scrollProps={scrollProps} />
  ) : (
    <LockedSegmentList scrollProps={scrollProps} />
  );
}
