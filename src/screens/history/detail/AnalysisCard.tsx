import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {ActivityReview} from '../../../core/queries/activities.queries';
import {ChartsPanel} from './ChartsPanel';
import {PendingAnalysis} from './PendingAnalysis';
import {SplitsPanel} from './SplitsPanel';
import {StatisticsPanel} from './StatisticsPanel';
import {ZonesPanel} from './ZonesPanel';

const PANELS = ['charts', 'zones', 'splits', 'statistics'] as const;

type Panel = (typeof PANELS)[number];

interface Props {
  review: ActivityReview;
}

export function AnalysisCard({
  review: {activity, analysis, laps},
}: Props): ReactElement {
  const {t} = useTranslation('history');
  const [panel, setPanel] = useState<Panel>('charts');

  if (analysis === undefined) {
    return <PendingAnalysis />;
  }
  return (
    <Card>
      <SegmentedControl<Panel>
        label={t('detail.analysis')}
        options={PANELS.map(value => ({value, label: t(`${value}.title`)}))}
        value={panel}
        onChange={setPanel}
      />
      {panel === 'charts' && (
        <ChartsPanel activity={activity} series={analysis.series} />
      )}
      {panel === 'zones' && (
        <ZonesPanel activity={activity} histograms={analysis.histograms} />
      )}
      {panel === 'splits' && (
        <SplitsPanel
          sport={activity.sport}
          laps={laps}
          splits={analysis.splits}
        />
      )}
      {panel === 'statistics' && <StatisticsPanel activity={activity} />}
    </Card>
  );
}
