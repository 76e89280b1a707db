import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Sortable from 'react-native-sortables';
import {FREE_DATA_SCREEN_COUNT} from '../../../contract/entitlements';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {selectMaxScreenCount} from '../../core/selectors/dataScreens';
import {
  moveDataScreen,
  selectDataScreens,
  selectIntervalScreen,
} from '../../core/slices/dataScreens.slice';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {RootScreenProps} from '../../navigation/types';
import {DataScreenMenu} from './DataScreenMenu';
import {DataScreenRow} from './DataScreenRow';

export function DataScreensScreen({
  navigation,
}: RootScreenProps<'DataScreens'>): ReactElement {
  const {t} = useTranslation('dataScreens');
  const dispatch = useAppDispatch();
  const screens = useAppSelector(selectDataScreens);
  const intervalScreen = useAppSelector(selectIntervalScreen);
  const maxScreenCount = useAppSelector(selectMaxScreenCount);
  const {isEntitled, runIfEntitled} = useEntitlement('unlimitedDataScreens');
  const menuSheet = useSheet();
  const [menuScreenId, setMenuScreenId] = useState<string>();

  function openEditor(screenId?: string): void {
    navigation.navigate('DataScreenEditor', {screenId});
  }

  function openMenu(screenId: string): void {
    setMenuScreenId(screenId);
    menuSheet.openSheet();
  }

  const canAddScreen = screens.length < maxScreenCount;
  const menuScreen = screens.find(({id}) => id === menuScreenId);
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon={canAddScreen ? 'plus' : 'lock'}
          label={t('list.add')}
          onPress={canAddScreen ? openEditor : () => runIfEntitled(openEditor)}
        />
      }>
      <Card>
        <Sortable.Grid
          data={screens}
          activeItemScale={1.03}
          overDrag="vertical"
          renderItem={({item}) => (
            <DataScreenRow
              screen={item}
              isLocked={item.order >= maxScreenCount}
              onPress={
                item.order < maxScreenCount
                  ? () => openEditor(item.id)
                  : () => runIfEntitled(() => openEditor(item.id))
              }
              onOpenMenu={() => openMenu(item.id)}
            />
          )}
          onDragEnd={({fromIndex, toIndex}) =>
            dispatch(moveDataScreen({fromIndex, toIndex}))
          }
        />
        <Text variant="caption" color="textSecondary">
          {t('list.hint')}{' '}
          {!isEntitled && t('list.freeLimit', {count: FREE_DATA_SCREEN_COUNT})}
        </Text>
      </Card>
      <Card title={t('list.workouts')}>
        <DataScreenRow
          screen={intervalScreen}
          description={t('list.intervalDescription')}
          onPress={() => openEditor(intervalScreen.id)}
        />
      </Card>
      {menuScreen && (
        <DataScreenMenu {...menuSheet.sheetProps} screen={menuScreen} />
      )}
    </Screen>
  );
}
