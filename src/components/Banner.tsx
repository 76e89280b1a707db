import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {type Action, Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export const BANNER_COLORS = {
  info: {background: 'primaryTint', content: 'primary'},
  warning: {background: 'warningSurface', content: 'onWarning'},
  danger: {background: 'dangerTint', content: 'danger'},
} as const;

interface Props {
  icon: IconName;
  title: string;
  /** Shares the title's line if it fits. */
  message?: string;
  variant?: keyof typeof BANNER_COLORS;
  action?: Action;
}

export function Banner({
  icon,
  title,
  message,
  variant = 'warning',
  action,
}: Props): ReactElement {
  const {colors} = useTheme();
  const {background, content} = BANNER_COLORS[variant];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={24} color={content} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="cardTitle" color={content} style={styles.text}>
            {title}
          </Text>
          {message !== undefined && (
            <Text color={content} style={styles.text}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Button
            {...action}
            size="small"
            variant="surface"
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADII.card,
    flexDirection: 'row',
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
  },
  body: {flex: 1, gap: SPACING.s, justifyContent: 'center'},
  texts: {
    alignItems: 'center',
    columnGap: SPACING.m,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: {flexShrink: 1},
  action: {alignSelf: 'flex-start'},
});
