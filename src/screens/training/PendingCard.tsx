import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {ErrorState} from '../../components/ErrorState';
import {ListSkeleton} from '../../components/ListSkeleton';

interface Props {
  query: {isError: boolean; refetch(): void};
  errorTitle: string;
}

/** Stands in for the content of a query that has no data: a skeleton, or its error. */
export function PendingCard({query, errorTitle}: Props): ReactElement {
  return query.isError ? (
    <ErrorState title={errorTitle} onRetry={query.refetch} />
  ) : (
    <Card>
      <ListSkeleton rowCount={2} />
    </Card>
  );
}
