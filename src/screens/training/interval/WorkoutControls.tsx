import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Figure} from '../../../components/Figure';
import {IconButton} from '../../../components/IconButton';
import {Stepper} from '../../../components/Stepper';
import {useLayoutSize} from '../../../components/useLayoutSize';
import {INTENSITY_RANGE_PCT} from '../../../domain/workouts/progress';
import {useRuntime} from '../../../hooks/useRuntime';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';

/** Below this width, Skip shows only its icon. */
const MIN_LABELED_WIDTH = 300;

interface Props {
  intensityPct: number;
  isComplete: boolean;
}

export const WorkoutControls = memo(
  ({intensityPct, isComplete}: Props): ReactElement => {
    const {t} = useTranslation('training');
    const {colors} = useTheme();
    const {workouts} = useRuntime();
    const [size, handleLayout] = useLayoutSize();

    const skipProps = {
      icon: 'skip-next',
      label: t('interval.skip'),
      variant: 'muted',
      isDisabled: isComplete,
      onPress: () => workouts.skipStep(),
    } as const;
    return (
      <View onLayout={handleLayout} style={styles.row}>
        <View
          style={[styles.intensity, {backgroundColor: colors.surfaceMuted}]}>
          <Stepper
            label={t('interval.intensity')}
            value={intensityPct}
            range={INTENSITY_RANGE_PCT}
            step={1}
            variant="muted"
            onChange={value => workouts.setIntensity(value)}>
            <View style={styles.value}>
              <Figure
                text={t('interval.intensityValue', {intensityPct})}
                size={18}
              />
            </View>
          </Stepper>
        </View>
        <IconButton
          icon="skip-previous"
          label={t('interval.back')}
          variant="muted"
          onPress={() => workouts.rewindStep()}
        />
        {size && size.width < MIN_LABELED_WIDTH ? (
          <IconButton {...skipProps} />
        ) : (
          <Button {...skipProps} size="small" style={styles.skip} />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  intensity: {borderRadius: RADII.pill, marginRight: 'auto'},
  // A fixed width keeps the plus button under the thumb between 99 and 100.
  value: {
    alignItems: 'center',
    marginHorizontal: -SPACING.s,
    width: TOUCH_TARGET_SIZE,
  },
  skip: {paddingHorizontal: SPACING.m},
});
