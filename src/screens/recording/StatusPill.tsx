import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BANNER_COLORS} from '../../components/Banner';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import type {RecordingAlert} from './useRecordingAlerts';

interface Props extends Pick<RecordingAlert, 'icon' | 'title' | 'variant'> {
  detail?: string;
  hasChevron?: boolean;
}

/** Like the tiles, it ignores the text size setting, so that it never takes their space. */
export function StatusPill({
  icon,
  title,
  variant = 'warning',
  detail,
  hasChevron,
}: Props): ReactElement {
  const {colors} = useTheme();
  const {background, content} = BANNER_COLORS[variant];
  const textProps = {color: content, allowFontScaling: false};
  return (
    <View
      role="alert"
      style={[styles.pill, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={20} color={content} />
      <Text
        {...textProps}
        variant="label"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text {...textProps} variant="caption">
          {detail}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-right" size={18} color={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: RADII.card,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.m,
  },
  title: {flexGrow: 1, flexShrink: 1, lineHeight: 17},
});
