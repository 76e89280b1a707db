import {Fragment, type ReactElement, type ReactNode} from 'react';
import {FlatList} from 'react-native';
import {Divider} from '../../components/Divider';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';

interface Props<Item> {
  isOpen: boolean;
  title: string;
  items: readonly Item[];
  /** Up to this many items, the sheet is as high as its content. A longer list is virtualized. */
  maxFittedCount: number;
  renderItem(item: Item, index: number): ReactElement;
  footer?: ReactNode;
  onClose(): void;
  /** Shown below the items. */
  children?: ReactNode;
}

export function ListSheet<Item>({
  items,
  maxFittedCount,
  renderItem,
  children,
  ...sheetProps
}: Props<Item>): ReactElement {
  const isVirtualized = items.length > maxFittedCount;
  return (
    <Sheet {...sheetProps} hasList={isVirtualized}>
      {isVirtualized ? (
        <FlatList
          data={items}
          ItemSeparatorComponent={Divider}
          renderItem={({item, index}) => renderItem(item, index)}
        />
      ) : (
        <RowGroup>
          {items.map((item, index) => (
            <Fragment key={index}>{renderItem(item, index)}</Fragment>
          ))}
        </RowGroup>
      )}
      {children}
    </Sheet>
  );
}
