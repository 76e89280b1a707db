import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {RowGroup} from '../../../components/RowGroup';
import {StatisticGrid} from '../../../components/StatisticGrid';
import {Text} from '../../../components/Text';
import type {CachedSegment} from '../../../domain/segments/segment';
import type {EffortSummary} from '../../../storage/effortRepository';
import {EffortRow} from '../EffortRow';

const PAGE_SIZE = 20;

interface Props {
  segment: CachedSegment;
  efforts: EffortSummary[];
}

export function EffortHistoryCard({segment, efforts}: Props): ReactElement {
  const {t} = useTranslation('segments');
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  const {best, recent} = segment;
  const hasServiceTime = [best, recent].some(
    effort => effort && !effort.splitsS,
  );
  return (
    <Card title={t('detail.yourTimes')}>
      {best && (
        <StatisticGrid
          statistics={[
            {
              label: t('detail.best'),
              quantity: 'duration',
              value: best.elapsedS,
            },
            {
              label: t('detail.recent'),
              quantity: 'duration',
              value: recent?.elapsedS,
            },
            {
              label: t('detail.effortCount', {count: efforts.length}),
              quantity: 'count',
              value: efforts.length,
            },
          ]}
        />
      )}
      {hasServiceTime && (
        <Text variant="caption" color="textSecondary">
          {t('detail.serviceTimes')}
        </Text>
      )}
      {efforts.length === 0 ? (
        <Text color="textSecondary">{t('detail.noEfforts')}</Text>
      ) : (
        <RowGroup>
          {efforts.slice(0, rowCount).map(({activityId, ...effort}) => (
            <EffortRow
              key={`${activityId} ${effort.startT}`}
              title={effort.activityName}
              detail={moment(effort.startedAt)
                .utcOffset(effort.utcOffsetMin)
                .format(t('detail.dateFormat'))}
              segment={segment}
              effort={effort}
              onPress={() =>
                navigation.navigate('ActivityDetail', {activityId})
              }
            />
          ))}
        </RowGroup>
      )}
      {efforts.length > rowCount && (
        <Button
          label={t('detail.showMore')}
          variant="tinted"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
