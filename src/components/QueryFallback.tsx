import type {ReactElement} from 'react';
import {Card} from './Card';
import {ErrorState} from './ErrorState';
import {ListSkeleton} from './ListSkeleton';

interface Props {
  query: {isError: boolean; refetch(): void};
  errorTitle: string;
}

/** Replaces the content of a query that has no data with its error or a skeleton. */
export function QueryFallback({query, errorTitle}: Props): ReactElement {
  return query.isError ? (
    <ErrorState title={errorTitle} onRetry={query.refetch} />
  ) : (
    <Card>
      <ListSkeleton />
    </Card>
  );
}
