import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TrackFallback} from './TrackFallback';

interface Props {
  isError: boolean;
  onRetry(): void;
}

export function ActivityFallback(props: Props): ReactElement {
  const {t} = useTranslation('history');
  return (
    <TrackFallback
      {...props}
      title={t('detail.title')}
      errorTitle={t('detail.loadFailed')}
    />
  );
}
