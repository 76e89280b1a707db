import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Figure} from '../../components/Figure';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {selectNavigation} from '../../core/selectors/guidance';
import {clearSelectedRoute} from '../../core/slices/routes.slice';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useUnits} from '../../i18n/unitsContext';
import {RADII, SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {DetourConsentButton} from './DetourConsentButton';
import {describeNavigation} from './describeNavigation';

const REGULAR_SIZES = {icon: 48, title: 36};
const COMPACT_SIZES = {icon: 32, title: 22};

interface Props {
  style: StyleProp<ViewStyle>;
}

/** Shows the next turn, or the way back to the route. */
export function CueBanner({style}: Props): ReactElement | null {
  const {t} = useTranslation('guidance');
  const {colors} = useTheme();
  const isCompact = useIsShortWindow();
  const units = useUnits();
  const dispatch = useAppDispatch();
  const navigation = useAppSelector(selectNavigation);

  if (navigation === undefined) {
    return null;
  }
  const {status, wayBack} = navigation;
  const {
    icon,
    iconRotationDeg = 0,
    title,
    message,
  } = describeNavigation(navigation, units);
  const isWarning = status === 'offRoute' || status === 'wrongWay';
  const backgroundColor = isWarning ? colors.cueWarning : colors.cue;
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  return (
    <View
      style={[
        styles.banner,
        isCompact && styles.compact,
        {backgroundColor},
        style,
      ]}>
      <View style={{transform: [{rotate: `${iconRotationDeg}deg`}]}}>
        <Icon name={icon} size={sizes.icon} color="onCue" />
      </View>
      <View accessible style={styles.texts}>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <Figure text={title} size={sizes.title} color="onCue" />
          </View>
          {(status === 'offRoute' || status === 'approaching') && (
            <Text variant="label" color="onCue" maxFontSizeMultiplier={1}>
              {t(`banner.${status}`)}
            </Text>
          )}
        </View>
        <Text variant="control" color="onCue" numberOfLines={isCompact ? 1 : 2}>
          {message}
        </Text>
      </View>
      {wayBack && <DetourConsentButton />}
      {status === 'arrived' && (
        <IconButton
          icon="close"
          label={t('banner.end')}
          variant="surface"
          onPress={() => dispatch(clearSelectedRoute())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADII.card,
    flexDirection: 'row',
    gap: SPACING.m,
    paddingBottom: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingTop: 6,
  },
  compact: {paddingBottom: SPACING.xs, paddingTop: 2},
  texts: {flex: 1},
  titleRow: {alignItems: 'baseline', flexDirection: 'row', gap: SPACING.s},
  title: {flex: 1},
});
