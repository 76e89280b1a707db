import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figure} from '../../components/Figure';
import {Text} from '../../components/Text';
import {fitFigureSize} from '../../components/tiles/fitFigureSize';
import {useLayoutSize} from '../../components/useLayoutSize';
import {selectProfile} from '../../core/slices/profile.slice';
import {selectActiveRecording} from '../../core/slices/recording.slice';
import {useSettings} from '../../hooks/useSettings';
import {useAppSelector} from '../../hooks/useStore';
import {formatQuantity, MISSING_VALUE_TEXT} from '../../i18n/formatQuantity';
import {useUnits} from '../../i18n/unitsContext';
import {scaleSize, SPACING} from '../../theme/sizes';
import {LocationRequiredSheet} from '../recording/LocationRequiredSheet';
import {useStartRecording} from '../recording/useStartRecording';
import {RING_SIZE, StartButton} from './StartButton';
import {useWeeklyDistanceM} from './useWeeklyDistanceM';

const FIGURE_HEIGHT = scaleSize(28);
/** Both figures are sized for this text, so that they match. */
const WIDEST_TEXT = '888 km';

/** The Start button between the week's figures. It overlaps the card in `children`. */
export function StartSection({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation('home');
  const [{sport}] = useSettings();
  const {weeklyGoalM} = useAppSelector(selectProfile);
  const isRecording = useAppSelector(selectActiveRecording) !== undefined;
  const weeklyDistanceM = useWeeklyDistanceM();
  const {startRecording, locationSheetProps} = useStartRecording();

  const goalFraction = (weeklyDistanceM ?? 0) / weeklyGoalM;
  const goalOffsetM =
    weeklyDistanceM === undefined
      ? undefined
      : Math.abs(weeklyGoalM - weeklyDistanceM);
  return (
    <View>
      <View style={styles.row}>
        <WeekFigure label={t('thisWeek')} distanceM={weeklyDistanceM} />
        <StartButton
          label={isRecording ? t('open') : t('start')}
          icon={isRecording ? 'chevron-up' : 'play'}
          goalFraction={goalFraction}
          onPress={() => startRecording(sport)}
        />
        <WeekFigure
          label={goalFraction < 1 ? t('toGoal') : t('pastGoal')}
          distanceM={goalOffsetM}
        />
      </View>
      {children}
      <LocationRequiredSheet {...locationSheetProps} />
    </View>
  );
}

function WeekFigure({
  label,
  distanceM,
}: {
  label: string;
  distanceM?: number;
}): ReactElement {
  const units = useUnits();
  const [size, handleLayout] = useLayoutSize();

  const text =
    distanceM === undefined
      ? MISSING_VALUE_TEXT
      : formatQuantity('totalDistance', distanceM, units);
  const fontSize = fitFigureSize([WIDEST_TEXT, text], {
    width: (size?.width ?? RING_SIZE) - SPACING.m,
    height: FIGURE_HEIGHT,
  });
  return (
    <View
      accessible
      aria-label={`${label}: ${text}`}
      onLayout={handleLayout}
      style={styles.figure}>
      <Figure text={text} size={fontSize} color="onGradient" />
      <Text variant="tab" color="onGradient" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    marginBottom: -0.41 * RING_SIZE,
    pointerEvents: 'box-none',
    zIndex: 1,
  },
  figure: {alignItems: 'center', flex: 1, paddingTop: 0.08 * RING_SIZE},
});
