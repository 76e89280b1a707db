import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ErrorState} from './ErrorState';

/** The fallback of an `ErrorBoundary`. React Native logs the error. */
export function RenderErrorState({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ErrorState
      title={t('renderFailed.title')}
      message={t('renderFailed.message')}
      onRetry={resetErrorBoundary}
    />
  );
}
