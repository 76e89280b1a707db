import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Heading} from '../../../components/Heading';
import {RouteProfileChart} from '../../../components/charts/RouteProfileChart';
import {countTurns, type Route} from '../../../domain/routes/route';
import {joinDetails} from '../../../i18n/joinDetails';
import {RouteStatistics} from '../RouteStatistics';
import {useRouteSport} from './useRouteSport';

export function RouteSummaryCard({route}: {route: Route}): ReactElement {
  const {t} = useTranslation('routes');
  const sport = useRouteSport(route);
  const hasProfile = route.profile.length > 0;
  return (
    <Card>
      <Heading
        title={route.name}
        caption={joinDetails([
          route.source === 'built'
            ? t(`profiles.${route.routingProfile}`)
            : t(`detail.sources.${route.source}`),
          t('detail.turnCount', {count: countTurns(route.cues)}),
          !hasProfile && t('detail.noElevation'),
        ])}
      />
      <RouteStatistics route={route} sport={sport} />
      {hasProfile && (
        <RouteProfileChart
          profile={route.profile}
          range={{startM: 0, endM: route.distanceM}}
          height={88}
        />
      )}
    </Card>
  );
}
