import maxBy from 'lodash/maxBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Divider} from '../../../components/Divider';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import type {Climb} from '../../../domain/routes/climbs';
import type {Route} from '../../../domain/routes/route';
import {useSheet} from '../../../hooks/useSheet';
import {formatAscent} from '../../../i18n/formatAscent';
import {formatQuantity, formatValue} from '../../../i18n/formatQuantity';
import {useUnits} from '../../../i18n/unitsContext';
import {SPACING} from '../../../theme/sizes';
import {RouteProfileChart} from '../RouteProfileChart';
import {GradeLegend} from './GradeLegend';

/** `route` has at least one climb. The row opens a sheet with the profile of each. */
export function ClimbsRow({route}: {route: Route}): ReactElement {
  const {t} = useTranslation('routes');
  const units = useUnits();
  const {openSheet, sheetProps} = useSheet();
  const {climbs, profile} = route;

  function formatSize({startM, endM, avgGradePct}: Climb): string {
    return t('climbs.size', {
      length: formatQuantity('distance', endM - startM, units),
      grade: formatValue('grade', avgGradePct, units),
    });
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

  function renderClimb(index: number): ReactElement {
    const climb = climbs[index];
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

  const hasSeveralClimbs = climbs.length > 1;
  const overview = {
    title: t('climbs.count', {climbCount: climbs.length}),
    subtitle: t('climbs.biggest', {
      size: formatSize(maxBy(climbs, 'gainM') ?? climbs[0]),
    }),
  };
  return (
    <>
      <ListRow
        {...(hasSeveralClimbs ? overview : describeClimb(0))}
        leading={<IconBadge icon="slope-uphill" color="cadence" />}
        onPress={openSheet}
      />
      <Sheet
        {...sheetProps}
        title={t('climbs.title')}
        hasList={hasSeveralClimbs}>
        {hasSeveralClimbs ? (
          <FlatList
            data={climbs}
            ItemSeparatorComponent={Divider}
            renderItem={({index}) => renderClimb(index)}
          />
        ) : (
          renderClimb(0)
        )}
        <GradeLegend />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  climb: {paddingBottom: SPACING.s},
});
