import {Fragment, type ReactElement, type ReactNode} from 'react';
import {FlatList} from 'react-native';
import {Divider} from './Divider';
import {RowGroup} from './RowGroup';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface Props<Item> {
  isOpen: boolean;
  title: string;
  message?: string;
  items: readonly Item[];
  /** Up to this many items, the sheet is as high as its content. A longer list is virtualized. */
  maxFittedCount: number;
  renderItem(item: Item, index: number): ReactElement;
  onClose(): void;
  /** Shown below the items. */
  children?: ReactNode;
}

export function ListSheet<Item>({
  message,
  items,
  maxFittedCount,
  renderItem,
  children,
  ...sheetProps
}: Props<Item>): ReactElement {
  const isVirtualized = items.length > maxFittedCount;
  return (
    <Sheet {...sheetProps} hasList={isVirtualized}>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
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
