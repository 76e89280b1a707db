import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Figure} from '../../components/Figure';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {SPORT_ICONS} from '../../components/sportIcons';
import {selectMetricText} from '../../core/selectors/metrics';
import {selectActiveRecording} from '../../core/slices/recording.slice';
import {useAppSelector} from '../../hooks/useStore';
import {getUnitLabel} from '../../i18n/formatQuantity';
import {useUnits} from '../../i18n/unitsContext';
import {CONTROL_HEIGHT, RADII, SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {getRecordingRouteName} from './getRecordingRouteName';

/** The minimized recording, shown above the tabs. */
export function RecordingBar(): ReactElement | null {
  const {t} = useTranslation('recording');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const recording = useAppSelector(selectActiveRecording);

  if (recording === undefined || !isFocused) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('bar.open')}
      onPress={() => navigation.navigate(getRecordingRouteName(recording))}
      style={[styles.bar, {backgroundColor: colors.text}]}>
      <Icon name={SPORT_ICONS[recording.sport]} color="surface" />
      <Text
        variant="label"
        color="surface"
        numberOfLines={1}
        style={styles.status}>
        {t(`bar.${recording.status}`)}
      </Text>
      <LiveTotals />
    </Touchable>
  );
}

function LiveTotals(): ReactElement {
  const units = useUnits();
  const timeText = useAppSelector(state =>
    selectMetricText(state, 'movingTime'),
  );
  const distanceText = useAppSelector(state =>
    selectMetricText(state, 'distance'),
  );
  return (
    <>
      <Figure text={timeText} size={20} color="surface" />
      <Figure
        text={distanceText}
        unit={getUnitLabel('distance', units)}
        size={20}
        color="surface"
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    flexDirection: 'row',
    gap: SPACING.m,
    marginBottom: SPACING.s,
    marginHorizontal: SPACING.m,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.l,
  },
  status: {flex: 1},
});
