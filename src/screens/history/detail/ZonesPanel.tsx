import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from '../../../components/Divider';
import type {Activity} from '../../../domain/activity/activity';
import {
  HISTOGRAM_FIELDS,
  type Histograms,
} from '../../../domain/analysis/histogram';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {PanelMessage} from './PanelMessage';
import {ZoneDistribution} from './ZoneDistribution';

interface Props {
  activity: Activity;
  histograms: Histograms;
}

export function ZonesPanel({activity, histograms}: Props): ReactElement {
  const {t} = useTranslation('history');
  const {isEntitled} = useEntitlement('estimatedPower');
  // Power zones follow a cycling FTP, which does not apply to running power.
  const isVisible = {
    hr: true,
    powerW: activity.sport !== 'run',
    estPowerW: isEntitled,
  };
  const distributions = HISTOGRAM_FIELDS.flatMap(field => {
    const histogram = histograms[field];
    return histogram && isVisible[field] ? {field, histogram} : [];
  });

  if (distributions.length === 0) {
    return <PanelMessage message={t('zones.empty')} />;
  }
  return (
    <>
      {distributions.map((distribution, index) => (
        <Fragment key={distribution.field}>
          {index > 0 && <Divider />}
          <ZoneDistribution {...distribution} activity={activity} />
        </Fragment>
      ))}
    </>
  );
}
