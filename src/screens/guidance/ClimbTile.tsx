import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figure} from '../../components/Figure';
import {ElevationProfile} from '../../components/charts/ElevationProfile';
import {TilePanel} from '../../components/tiles/TilePanel';
import {selectNavigation} from '../../core/selectors/guidance';
import {
  countCompletedClimbs,
  findCurrentClimb,
  measureAscentM,
} from '../../domain/guidance/routeTerrain';
import {useAppSelector} from '../../hooks/useStore';
import {
  formatDistanceAhead,
  formatDistanceFigure,
} from '../../i18n/formatGuidance';
import {
  formatQuantity,
  formatValue,
  getUnitLabel,
} from '../../i18n/formatQuantity';
import {useUnits} from '../../i18n/unitsContext';
import {SPACING} from '../../theme/sizes';
import type {TileProps} from '../tiles/tileProps';
import {ProfileAheadTile} from './ProfileAheadTile';

/** A climb is shown from this far before its foot. */
const CLIMB_LEAD_M = 300;
const FIGURE_SIZE = 26;
/** How far the figures reach below the label row. */
const FIGURE_OVERHANG = 10;
const MIN_SIZE_FOR_FIGURES = {width: 300, height: 76};

/** Shows the current climb, and the profile ahead between climbs. */
export function ClimbTile({metricKey, size}: TileProps): ReactElement {
  const {t} = useTranslation('guidance');
  const units = useUnits();
  const navigation = useAppSelector(selectNavigation);

  const climb = navigation && findCurrentClimb(navigation, CLIMB_LEAD_M);
  if (navigation === undefined || climb === undefined) {
    return <ProfileAheadTile metricKey={metricKey} size={size} />;
  }
  const {route, progressM} = navigation;
  const label = t('tiles.climb', {
    climbNumber: countCompletedClimbs(navigation) + 1,
    climbCount: route.climbs.length,
  });
  const distanceM = climb.endM - progressM;
  const ascentM = measureAscentM(navigation, climb.endM);
  const hasStarted = progressM >= climb.startM;
  const summary = hasStarted
    ? t('tiles.climbSummary', {
        distance: formatDistanceAhead(distanceM, units),
        ascent: formatQuantity('elevation', ascentM, units),
      })
    : t('tiles.startsIn', {
        distance: formatDistanceAhead(climb.startM - progressM, units),
      });
  const showsFigures =
    hasStarted &&
    size.width >= MIN_SIZE_FOR_FIGURES.width &&
    size.height >= MIN_SIZE_FOR_FIGURES.height;
  const marginTop = showsFigures ? FIGURE_OVERHANG : 0;
  return (
    <>
      <TilePanel
        size={size}
        label={label}
        detail={showsFigures ? undefined : summary}
        spokenValue={summary}>
        {({width, height}) => (
          <ElevationProfile
            profile={route.profile}
            range={climb}
            positionM={progressM}
            label={label}
            style={{width, height: height - marginTop, marginTop}}
          />
        )}
      </TilePanel>
      {showsFigures && <ClimbFigures distanceM={distanceM} ascentM={ascentM} />}
    </>
  );
}

interface FiguresProps {
  distanceM: number;
  ascentM: number;
}

function ClimbFigures({distanceM, ascentM}: FiguresProps): ReactElement {
  const {t} = useTranslation('guidance');
  const units = useUnits();
  return (
    <View aria-hidden style={styles.figures}>
      <Figure {...formatDistanceFigure(distanceM, units)} size={FIGURE_SIZE} />
      <Figure
        text={formatValue('elevation', ascentM, units)}
        unit={t('tiles.toTop', {unit: getUnitLabel('elevation', units)})}
        size={FIGURE_SIZE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    gap: SPACING.s,
    position: 'absolute',
    right: SPACING.m,
    top: 2,
  },
});
