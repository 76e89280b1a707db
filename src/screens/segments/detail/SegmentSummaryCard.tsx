import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Segment} from '../../../../contract/segments';
import {Card} from '../../../components/Card';
import {Heading} from '../../../components/Heading';
import {StatisticGrid} from '../../../components/StatisticGrid';
import {RouteProfileChart} from '../../../components/charts/RouteProfileChart';
import {
  getAverageGradePct,
  getElevationChangeM,
  getSegmentProfile,
} from '../../../domain/segments/segment';
import {joinDetails} from '../../../i18n/joinDetails';
import {StarButton} from '../StarButton';

export function SegmentSummaryCard({
  segment,
}: {
  segment: Segment;
}): ReactElement {
  const {t} = useTranslation(['segments', 'common']);
  const profile = useMemo(() => getSegmentProfile(segment), [segment]);

  const {distanceM, name, source, sport, visibility} = segment;
  return (
    <Card>
      <Heading
        title={name}
        caption={joinDetails([
          t(`common:sports.${sport}`),
          t(`detail.${source === 'own' ? visibility : source}`),
          profile.length === 0 && t('detail.noElevation'),
        ])}
        accessory={<StarButton segment={segment} />}
      />
      <StatisticGrid
        statistics={[
          {
            label: t('common:statistics.distance'),
            quantity: 'distance',
            value: distanceM,
          },
          {
            label: t('detail.elevationChange'),
            quantity: 'elevation',
            value: getElevationChangeM(segment),
          },
          {
            label: t('detail.grade'),
            quantity: 'grade',
            value: getAverageGradePct(segment),
          },
        ]}
      />
      {profile.length > 0 && (
        <RouteProfileChart
          profile={profile}
          range={{startM: 0, endM: distanceM}}
          height={88}
        />
      )}
    </Card>
  );
}
