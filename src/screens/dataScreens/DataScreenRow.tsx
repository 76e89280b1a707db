import noop from 'lodash/noop';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {REQUIRED_TIERS} from '../../../contract/entitlements';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {TierChip} from '../../components/TierChip';
import {Touchable} from '../../components/Touchable';
import type {DataScreen} from '../../domain/dataScreens/dataScreen';
import {SPORTS} from '../../domain/sport';
import {joinDetails} from '../../i18n/joinDetails';
import {useTheme} from '../../theme/theme';
import {LayoutThumbnail} from './LayoutThumbnail';

interface Props {
  screen: DataScreen;
  /** Replaces the tile count and the sports. */
  description?: string;
  isLocked?: boolean;
  onPress(): void;
  onOpenMenu?(): void;
}

export function DataScreenRow({
  screen,
  description,
  isLocked,
  onPress,
  onOpenMenu,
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
              {!onOpenMenu && (
                <Icon name="chevron-right" color="textSecondary" />
              )}
            </>
          }
        />
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon="dots-horizontal"
          label={t('list.options', {name})}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row'},
  summary: {flex: 1},
});
