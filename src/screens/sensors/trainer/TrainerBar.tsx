import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {selectIsRouteMode} from '../../../core/selectors/guidance';
import {selectIsTrainerFollowingWorkout} from '../../../core/selectors/sensors';
import {selectTrainer} from '../../../core/slices/sensorStatus.slice';
import {isTrainerFault} from '../../../domain/sensors/trainer';
import {useSheet} from '../../../hooks/useSheet';
import {useAppSelector} from '../../../hooks/useStore';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {TrainerRouteFigures} from '../../guidance/TrainerRouteFigures';
import {TargetStepper} from './TargetStepper';
import {TrainerControls} from './TrainerControls';

/** Adjusts the trainer during a ride. Its title opens the choice of mode. */
export function TrainerBar(): ReactElement | null {
  const {t} = useTranslation('sensors');
  const {colors} = useTheme();
  const trainer = useAppSelector(selectTrainer);
  const isFollowingWorkout = useAppSelector(selectIsTrainerFollowingWorkout);
  const isRouteMode = useAppSelector(selectIsRouteMode);
  const {openSheet, sheetProps} = useSheet();

  if (
    !trainer?.capabilities.modes.length ||
    (isFollowingWorkout && !isTrainerFault(trainer.status))
  ) {
    return null;
  }
  const {capabilities, status, target} = trainer;
  const mode = isRouteMode ? 'route' : target?.mode;
  return (
    <View style={[styles.bar, {backgroundColor: colors.surface}]}>
      <Touchable onPress={openSheet} style={styles.mode}>
        <View style={styles.texts}>
          <Text
            variant="caption"
            color={isTrainerFault(status) ? 'danger' : 'textSecondary'}
            numberOfLines={1}>
            {isTrainerFault(status)
              ? t(`trainer.faults.${status}.title`)
              : t('types.trainer')}
          </Text>
          <Text variant="label" numberOfLines={1}>
            {mode ? t(`trainer.modes.${mode}`) : t('trainer.idle')}
          </Text>
        </View>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      {isRouteMode && <TrainerRouteFigures />}
      {target && !isRouteMode && (
        <TargetStepper
          target={target}
          capabilities={capabilities}
          figureSize={28}
        />
      )}
      <Sheet {...sheetProps} title={t('types.trainer')}>
        <TrainerControls trainer={trainer} onClose={sheetProps.onClose} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    flexDirection: 'row',
    paddingLeft: SPACING.m,
    paddingRight: SPACING.s,
    paddingVertical: SPACING.xs,
  },
  mode: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
  texts: {flexShrink: 1},
});
