import noop from 'lodash/noop';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {REQUIRED_TIERS} from '../../../contract/entitlements';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {TierChip} from '../../components/TierChip';
import {Touchable} from '../../components/Touchable';
import type {DataScreen} from '../../domain/dataScreens/dataScreen';
import {SPORTS} from '../../domain/sport';
import {joinDetails} from '../../i18n/joinDetails';
import {useTheme} from '../../theme/theme';
import {LayoutThumbnail} from './LayoutThumbnail';

export const DRAG_DELAY_MS = 300;

interface Props {
  screen: DataScreen;
  /** Replaces the tile count and the sports. */
  description?: string;
  isLocked?: boolean;
  /** Replaces the chevron. */
  menuButton?: ReactElement;
  onPress(): void;
}

export function DataScreenRow({
  screen,
  description,
  isLocked,
  menuButton,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation(['dataScreens', 'common']);
  const {colors} = useTheme();
  const {name, tiles, sports} = screen;
  const sportNames =
    sports.length === SPORTS.length
      ? t('list.allSports')
      : sports.map(sport => t(`common:sports.${sport}`)).join(', ');
  return (
    <View style={[styles.row, {backgroundColor: colors.surface}]}>
      {/* A long press starts a drag. With a handler for it, the release is no press. */}
      <Touchable
        onPress={() => onPress()}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={noop}
        style={styles.summary}>
        <ListRow
          title={name}
          subtitle={
            description ??
            joinDetails([
              t('list.tileCount', {count: tiles.length}),
              sportNames,
            ])
          }
          leading={<LayoutThumbnail screen={screen} />}
          trailing={
            <>
              {isLocked && (
                <TierChip tier={REQUIRED_TIERS.unlimitedDataScreens} />
              )}
              {!menuButton && (
                <Icon name="chevron-right" color="textSecondary" />
              )}
            </>
          }
        />
      </Touchable>
      {menuButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row'},
  summary: {flex: 1},
});
