import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {
  DATA_SCREEN_LAYOUTS,
  type DataScreen,
  type DataScreenLayout,
  getMaxTileCount,
} from '../../../domain/dataScreens/dataScreen';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';

const LAYOUT_ICONS: Record<DataScreenLayout, IconName> = {
  oneColumn: 'view-agenda-outline',
  twoColumns: 'view-grid-outline',
  threeColumns: 'view-module-outline',
  mixed: 'view-dashboard-outline',
};

interface Props {
  screen: DataScreen;
  onChange(layout: DataScreenLayout): void;
}

export function LayoutBar({screen, onChange}: Props): ReactElement {
  const {t} = useTranslation('dataScreens');
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <View
        role="radiogroup"
        aria-label={t('editor.layout')}
        style={styles.row}>
        {DATA_SCREEN_LAYOUTS.map(layout => {
          const isSelected = layout === screen.layout;
          return (
            <Touchable
              key={layout}
              role="radio"
              aria-label={t(`editor.layouts.${layout}`)}
              aria-checked={isSelected}
              onPress={() => onChange(layout)}
              style={[
                styles.option,
                {
                  backgroundColor: isSelected
                    ? colors.primaryTint
                    : colors.surfaceMuted,
                },
              ]}>
              <Icon
                name={LAYOUT_ICONS[layout]}
                size={20}
                color={isSelected ? 'primary' : 'text'}
              />
            </Touchable>
          );
        })}
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        align="right"
        style={styles.count}>
        {t('editor.tileCount', {
          tileCount: screen.tiles.length,
          maxTileCount: getMaxTileCount(screen),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
  option: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
  },
  count: {flex: 1},
});
