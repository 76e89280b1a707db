import {type ReactElement, useEffect, useState} from 'react';
import {Rect} from 'react-content-loader/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ErrorState} from '../../../components/ErrorState';
import {Skeleton} from '../../../components/Skeleton';
import {useRuntime} from '../../../hooks/useRuntime';
import {RADII} from '../../../theme/sizes';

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
      <Skeleton height={240}>
        {[0, 84, 168].map(y => (
          <Rect key={y} y={y} width="100%" height={72} rx={RADII.tile} />
        ))}
      </Skeleton>
    </Card>
  );
}
