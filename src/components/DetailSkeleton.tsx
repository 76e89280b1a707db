import type {ReactElement} from 'react';
import {Rect} from 'react-content-loader/native';
import {RADII} from '../theme/sizes';
import {Card} from './Card';
import {Skeleton} from './Skeleton';

/** The loading state of a card with a title, three statistics and a chart. */
export function DetailSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton height={216}>
        <Rect y={4} width="55%" height={20} rx={10} />
        <Rect y={32} width="35%" height={12} rx={6} />
        {['0%', '33%', '66%'].map(x => (
          <Rect key={x} x={x} y={60} width="25%" height={44} rx={12} />
        ))}
        <Rect y={120} width="100%" height={96} rx={RADII.tile} />
      </Skeleton>
    </Card>
  );
}
