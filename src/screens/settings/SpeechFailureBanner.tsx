import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {selectHasWarning} from '../../core/selectors/warnings';
import {useAppSelector} from '../../hooks/useStore';

export function SpeechFailureBanner(): ReactElement | null {
  const {t} = useTranslation('warnings');
  const hasFailure = useAppSelector(state =>
    selectHasWarning(state, 'speechFailure'),
  );

  if (!hasFailure) {
    return null;
  }
  return (
    <Banner
      icon="volume-off"
      title={t('speechFailure.title')}
      message={t('speechFailure.message')}
    />
  );
}
