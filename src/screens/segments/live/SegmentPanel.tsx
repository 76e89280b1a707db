import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ProgressBar} from '../../../components/ProgressBar';
import {selectLiveSegments} from '../../../core/selectors/segments';
import {isTimed} from '../../../domain/segments/liveSegments';
import {useIsShortWindow} from '../../../hooks/useIsShortWindow';
import {useAppSelector} from '../../../hooks/useStore';
import {RADII, SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {GapFigure} from './GapFigure';
import {HeadlineFigure} from './HeadlineFigure';
import {PanelStatistics} from './PanelStatistics';
import {PanelTitle} from './PanelTitle';

/** Appears below the data screens from the approach to a segment until shortly after its finish. */
export function SegmentPanel(): ReactElement | null {
  const {t} = useTranslation('segments');
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const segments = useAppSelector(selectLiveSegments);

  if (segments?.current === undefined) {
    return null;
  }
  const {choices, comparison, current} = segments;
  const isLandscape = width > height;
  const isSingleRow = isShortWindow && isLandscape;
  // On a small phone the figures need the room; the menu still switches segments.
  const hasTitle = !isShortWindow || isLandscape || !isTimed(current);
  return (
    <View
      style={[
        styles.panel,
        isSingleRow && styles.row,
        {backgroundColor: colors.surface},
      ]}>
      <View style={[styles.title, isSingleRow && styles.inlineTitle]}>
        {hasTitle && <PanelTitle choices={choices} current={current} />}
        <ProgressBar
          label={t(`live.phases.${current.phase}`)}
          fraction={isTimed(current) ? current.fraction : 0}
          color="track"
        />
      </View>
      <View style={[styles.row, isLandscape && styles.landscapeFigures]}>
        {isTimed(current) ? (
          <GapFigure live={current} comparison={comparison} />
        ) : (
          <HeadlineFigure
            label={t('live.toStart')}
            quantity="shortDistance"
            value={current.distanceToStartM}
            variant="neutral"
          />
        )}
        <PanelStatistics live={current} comparison={comparison} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {borderRadius: RADII.tile, gap: SPACING.s, padding: SPACING.xs},
  title: {paddingHorizontal: SPACING.s},
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
  inlineTitle: {flex: 3},
  landscapeFigures: {flex: 3},
});
