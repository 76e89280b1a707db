import range from 'lodash/range';
import {Fragment, type ReactElement} from 'react';
import {Rect} from 'react-content-loader/native';
import {RADII} from '../theme/sizes';
import {Skeleton} from './Skeleton';

const THUMBNAIL_SIZE = 56;
const ROW_HEIGHT = 76;

interface Props {
  rowCount?: number;
}

/** The loading state of rows that have a thumbnail and two lines of text. */
export function ListSkeleton({rowCount = 4}: Props): ReactElement {
  return (
    <Skeleton height={(rowCount - 1) * ROW_HEIGHT + THUMBNAIL_SIZE}>
      {range(0, rowCount * ROW_HEIGHT, ROW_HEIGHT).map(y => (
        <Fragment key={y}>
          <Rect
            y={y}
            width={THUMBNAIL_SIZE}
            height={THUMBNAIL_SIZE}
            rx={RADII.tile}
          />
          <Rect x={68} y={y + 10} width="40%" height={14} rx={7} />
          <Rect x={68} y={y + 34} width="60%" height={12} rx={6} />
        </Fragment>
      ))}
    </Skeleton>
  );
}
