import type {PropsWithChildren, ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {ScrollView} from 'react-native';
import {RenderErrorState} from '../../components/RenderErrorState';

/** Keeps a render error in `children` from removing the recording controls. */
export function DataErrorBoundary({children}: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScrollingErrorState}>
      {children}
    </ErrorBoundary>
  );
}

function ScrollingErrorState(props: FallbackProps): ReactElement {
  return (
    <ScrollView>
      <RenderErrorState {...props} />
    </ScrollView>
  );
}
