import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING, TOUCH_TARGET_SIZE} from '../theme/sizes';
import {HeaderBar} from './HeaderBar';
import {Text} from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** Absent on the first screen of a tab. */
  onBack?(): void;
  /** Buttons of the `header` or `headerPrimary` variant. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <HeaderBar backVariant="header" onBack={onBack} style={styles.header}>
      <Text
        role="heading"
        variant={onBack ? 'heading' : 'title'}
        color="onGradient"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: {margin: SPACING.m, minHeight: TOUCH_TARGET_SIZE},
  title: {flex: 1, paddingLeft: 6},
});
