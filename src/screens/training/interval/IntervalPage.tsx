import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLayoutSize} from '../../../components/useLayoutSize';
import {selectHasStepNotes} from '../../../core/selectors/workouts';
import {selectIntervalScreen} from '../../../core/slices/dataScreens.slice';
import {useAppSelector} from '../../../hooks/useStore';
import {TILE_GAP} from '../../../theme/sizes';
import {TileGrid} from '../../tiles/TileGrid';
import {CountdownPanel} from './CountdownPanel';
import {IntervalHeader} from './IntervalHeader';
import {ProgressPanel} from './ProgressPanel';
import {StepNotesPanel} from './StepNotesPanel';
import {TargetPanel} from './TargetPanel';
import {countIntervalRows} from './intervalGrid';

/** The countdown and the target together are as high as this many rows of tiles. */
const PANEL_ROW_COUNT = 3.3;
/** Below this height, stacked panels would leave no room for their figures. */
const MIN_STACKED_HEIGHT = 200;
/** A lower page omits the workout's name and graph in favor of the figures. */
const MIN_FULL_HEIGHTS = {portrait: 376, landscape: 228};
/** A page that lacks more than the graph's height also omits the next step. */
const MIN_GRAPH_HEIGHT = 30;
const TYPICAL_NOTES_HEIGHT = 72;
const MIN_TILES_HEIGHT = 52;

/** The recording page of a workout: fixed panels around the user's own tiles. */
export function IntervalPage(): ReactElement {
  const {width, height} = useWindowDimensions();
  const screen = useAppSelector(selectIntervalScreen);
  const hasNotes = useAppSelector(selectHasStepNotes);
  const [size, handleLayout] = useLayoutSize();

  const orientation = width > height ? 'landscape' : 'portrait';
  const fullHeight =
    MIN_FULL_HEIGHTS[orientation] + (hasNotes ? TYPICAL_NOTES_HEIGHT : 0);
  const missingHeight = size ? fullHeight - size.height : 0;
  const isCompact = missingHeight > 0;
  const header = <IntervalHeader isCompact={isCompact} />;
  const notes = hasNotes && <StepNotesPanel />;
  const tiles = (
    <View
      style={{flex: countIntervalRows(screen), minHeight: MIN_TILES_HEIGHT}}>
      <TileGrid screen={screen} />
    </View>
  );
  const progress = (
    <ProgressPanel
      showsGraph={!isCompact}
      showsNextStep={missingHeight <= MIN_GRAPH_HEIGHT}
    />
  );
  if (orientation === 'landscape') {
    return (
      <View onLayout={handleLayout} style={styles.column}>
        {notes}
        <View style={[styles.column, styles.row]}>
          <View style={styles.column}>
            <StepPanels />
          </View>
          <View style={styles.column}>
            {header}
            {tiles}
            {progress}
          </View>
        </View>
      </View>
    );
  }
  return (
    <View onLayout={handleLayout} style={styles.column}>
      {header}
      {notes}
      <StepPanels />
      {tiles}
      {progress}
    </View>
  );
}

function StepPanels(): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const isSideBySide = size !== undefined && size.height < MIN_STACKED_HEIGHT;
  return (
    <View
      onLayout={handleLayout}
      style={[styles.panels, isSideBySide && styles.row]}>
      <CountdownPanel />
      <TargetPanel />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, gap: TILE_GAP},
  row: {flexDirection: 'row'},
  panels: {flex: PANEL_ROW_COUNT, gap: TILE_GAP},
});
