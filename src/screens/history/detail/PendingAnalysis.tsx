import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ErrorState} from '../../../components/ErrorState';
import {ListSkeleton} from '../../../components/ListSkeleton';
import {useRuntime} from '../../../hooks/useRuntime';

/** Replaces the analysis of a saved activity until it has been calculated. */
export function PendingAnalysis(): ReactElement {
  const {t} = useTranslation('history');
  const {activities} = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      activities
        .completeAnalyses()
        .then(isComplete => setHasFailed(!isComplete));
    }
  }, [activities, hasFailed]);

  if (hasFailed) {
    return (
      <ErrorState
        title={t('detail.analysisFailed.title')}
        message={t('detail.analysisFailed.message')}
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return (
    <Card title={t('detail.analyzing')}>
      <ListSkeleton rowCount={3} />
    </Card>
  );
}
