import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AnimatedRef} from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {Icon} from '../../../components/Icon';
import {TOUCH_TARGET_SIZE} from '../../../theme/sizes';

export type ScrollRef = AnimatedRef<Animated.ScrollView>;

export interface ItemControls<Item> {
  dragHandle: ReactElement;
  onChange(item: Item): void;
  onRemove(): void;
}

interface Props<Item> {
  items: Item[];
  /** The scroll view that follows a drag to its edge. */
  scrollRef?: ScrollRef;
  onChange(items: Item[]): void;
  children(item: Item, controls: ItemControls<Item>): ReactElement;
}

/** A list whose items can be dragged, replaced and removed. */
export function ItemList<Item extends {key: string}>({
  items,
  scrollRef,
  onChange,
  children,
}: Props<Item>): ReactElement {
  function createControls(item: Item): ItemControls<Item> {
    const index = items.indexOf(item);
    const otherItems = items.filter(other => other !== item);
    const insertAtIndex = (newIndex: number, newItem: Item): void =>
      onChange([
        ...otherItems.slice(0, newIndex),
        newItem,
        ...otherItems.slice(newIndex),
      ]);
    return {
      dragHandle: (
        <DragHandle
          onMove={offset => insertAtIndex(Math.max(0, index + offset), item)}
        />
      ),
      onChange: newItem => insertAtIndex(index, newItem),
      onRemove: () => onChange(otherItems),
    };
  }

  return (
    <Sortable.Grid
      data={items}
      customHandle
      activeItemScale={1.02}
      dragActivationDelay={0}
      overDrag="vertical"
      rowGap={6}
      scrollableRef={scrollRef}
      renderItem={({item}) => children(item, createControls(item))}
      onDragEnd={({data}) => onChange(data)}
    />
  );
}

function DragHandle({onMove}: {onMove(offset: number): void}): ReactElement {
  const {t} = useTranslation('training');
  return (
    <Sortable.Handle>
      <View
        accessible
        aria-label={t('editor.reorder')}
        accessibilityActions={[
          {name: 'moveUp', label: t('editor.moveUp')},
          {name: 'moveDown', label: t('editor.moveDown')},
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.handle}>
        <Icon name="drag" size={24} color="textSecondary" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    height: 56,
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
  },
});
