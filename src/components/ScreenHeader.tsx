import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET_SIZE} from '../theme/sizes';
import {IconButton} from './IconButton';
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
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-left"
          label={t('back')}
          variant="header"
          onPress={onBack}
        />
      )}
      <Text
        role="heading"
        variant={onBack ? 'heading' : 'title'}
        color="onGradient"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.s,
    margin: SPACING.m,
    minHeight: TOUCH_TARGET_SIZE,
  },
  title: {flex: 1, paddingLeft: 6},
});
