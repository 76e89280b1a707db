import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Sortable from 'react-native-sortables';
import {FREE_DATA_SCREEN_COUNT} from '../../../contract/entitlements';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {selectMaxScreenCount} from '../../core/selectors/dataScreens';
import {
  moveDataScreen,
  selectDataScreens,
} from '../../core/slices/dataScreens.slice';
import type {DataScreen} from '../../domain/dataScreens/dataScreen';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {DataScreenMenuButton} from './DataScreenMenuButton';
import {DataScreenRow, DRAG_DELAY_MS} from './DataScreenRow';

interface Props {
  /** The scroll view that follows a drag to its edge. */
  scrollRef: ComponentProps<typeof Sortable.Grid>['scrollableRef'];
  onEdit(screenId: string): void;
}

export function DataScreenListCard({scrollRef, onEdit}: Props): ReactElement {
  const {t} = useTranslation('dataScreens');
  const dispatch = useAppDispatch();
  const screens = useAppSelector(selectDataScreens);
  const maxScreenCount = useAppSelector(selectMaxScreenCount);
  const {isEntitled, runIfEntitled} = useEntitlement('unlimitedDataScreens');

  function renderRow(screen: DataScreen): ReactElement {
    const isLocked = screen.order >= maxScreenCount;
    const editScreen = (): void => onEdit(screen.id);
    return (
      <DataScreenRow
        screen={screen}
        isLocked={isLocked}
        menuButton={<DataScreenMenuButton screen={screen} />}
        onPress={isLocked ? () => runIfEntitled(editScreen) : editScreen}
      />
    );
  }

  return (
    <Card>
      <Sortable.Grid
        data={screens}
        activeItemScale={1.03}
        dragActivationDelay={DRAG_DELAY_MS}
        overDrag="vertical"
        scrollableRef={scrollRef}
        renderItem={({item}) => renderRow(item)}
        onDragEnd={({fromIndex, toIndex}) =>
          dispatch(moveDataScreen({fromIndex, toIndex}))
        }
      />
      <Text variant="caption" color="textSecondary">
        {t('list.hint')}{' '}
        {!isEntitled && t('list.freeLimit', {count: FREE_DATA_SCREEN_COUNT})}
      </Text>
    </Card>
  );
}
