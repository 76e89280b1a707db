import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import type {ColorName} from '../../theme/colors';
import {SPACING} from '../../theme/sizes';

interface Props extends PropsWithChildren {
  icon: IconName;
  color: ColorName;
}

/** Announces the result of an import: an icon above the text in `children`. */
export function ImportSummary({children, ...badgeProps}: Props): ReactElement {
  return (
    <View role="alert" style={styles.summary}>
      <IconBadge {...badgeProps} size={64} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.s, paddingBottom: SPACING.xs},
});
