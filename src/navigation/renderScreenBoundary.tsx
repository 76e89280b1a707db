import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {RenderErrorState} from '../components/RenderErrorState';
import {Screen} from '../components/Screen';

/**
 * A navigator's `screenLayout`. Without a boundary, an exception during
 * rendering would end the process and with it the recording.
 */
export function renderScreenBoundary({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
      {children}
    </ErrorBoundary>
  );
}

function RenderErrorScreen(props: FallbackProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('appName')}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      <RenderErrorState {...props} />
    </Screen>
  );
}
