import type {ReactElement} from 'react';
import type {Action} from './Button';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {ListRow} from './ListRow';
import {RowGroup} from './RowGroup';
import {Sheet} from './Sheet';

export interface MenuItem extends Action {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

interface Props {
  isOpen: boolean;
  title: string;
  /** An item's `onPress` is called after `onClose`, so it may open another sheet. */
  items: MenuItem[];
  onClose(): void;
}

export function MenuSheet({items, ...sheetProps}: Props): ReactElement {
  function handlePress(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {items.map(item => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.description}
            leading={
              <IconBadge
                icon={item.icon}
                color={item.isDestructive ? 'danger' : 'primary'}
                size={40}
              />
            }
            trailing={false}
            onPress={() => handlePress(item)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
