import type {ReactElement} from 'react';
import {Rect} from 'react-content-loader/native';
import {Skeleton} from '../../components/Skeleton';

/** The loading state of two products and their button. */
export function ProductSkeleton(): ReactElement {
  return (
    <Skeleton height={264}>
      <Rect width="100%" height={61} rx={20} />
      <Rect y={73} width="100%" height={61} rx={20} />
      <Rect y={146} width="100%" height={52} rx={26} />
      <Rect x="20%" y={213} width="60%" height={12} rx={6} />
    </Skeleton>
  );
}
