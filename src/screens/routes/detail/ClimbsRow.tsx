import maxBy from 'lodash/maxBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {ListSheet} from '../../../components/ListSheet';
import {RouteProfileChart} from '../../../components/charts/RouteProfileChart';
import type {Climb} from '../../../domain/routes/climbs';
import type {Route} from '../../../domain/routes/route';
import {useSheet} from '../../../hooks/useSheet';
import {formatAscent} from '../../../i18n/formatAscent';
import {formatQuantity} from '../../../i18n/formatQuantity';
import {formatClimbSize} from '../../../i18n/formatRouteFigures';
import {useUnits} from '../../../i18n/unitsContext';
import {SPACING} from '../../../theme/sizes';
import {GradeLegend} from './GradeLegend';

const MAX_FITTED_CLIMB_COUNT = 2;

/** `route` has at least one climb. The row opens a sheet with the profile of each. */
export function ClimbsRow({route}: {route: Route}): ReactElement {
  const {t} = useTranslation('routes');
  const units = useUnits();
  const {openSheet, sheetProps} = useSheet();
  const {climbs, profile} = route;

  function formatSize({startM, endM, avgGradePct}: Climb): string {
    return formatClimbSize(endM - startM, avgGradePct, units);
  }

  function describeClimb(index: number): {title: string; subtitle: string} {
    const climb = climbs[index];
    return {
      title: t('climbs.name', {
        climbNumber: index + 1,
        size: formatSize(climb),
      }),
      subtitle: t('climbs.position', {
        start: formatQuantity('distance', climb.startM, units),
        top: formatQuantity('elevation', climb.topEleM, units),
      }),
    };
  }

  function renderClimb(climb: Climb, index: number): ReactElement {
    return (
      <View style={styles.climb}>
        <ListRow
          {...describeClimb(index)}
          trailing={<Chip label={formatAscent(climb.gainM, units)} />}
        />
        <RouteProfileChart profile={profile} range={climb} height={96} />
      </View>
    );
  }

  const overview = {
    title: t('climbs.count', {climbCount: climbs.length}),
    subtitle: t('climbs.biggest', {
      size: formatSize(maxBy(climbs, 'gainM') ?? climbs[0]),
    }),
  };
  return (
    <>
      <ListRow
        {...(climbs.length > 1 ? overview : describeClimb(0))}
        leading={<IconBadge icon="slope-uphill" color="cadence" />}
        onPress={openSheet}
      />
      <ListSheet
        {...sheetProps}
        title={t('climbs.title')}
        items={climbs}
        maxFittedCount={MAX_FITTED_CLIMB_COUNT}
        renderItem={renderClimb}>
        <GradeLegend />
      </ListSheet>
    </>
  );
}

const styles = StyleSheet.create({
  climb: {paddingBottom: SPACING.s},
});
