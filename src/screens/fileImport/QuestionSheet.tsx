import type {ReactElement} from 'react';
import {FlatList} from 'react-native';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import type {ImportQuestion} from './fileImporter';

/** More options are shown in a virtualized list of fixed height. */
const MAX_INLINE_OPTION_COUNT = 6;

export interface QuestionSheetProps extends ImportQuestion {
  onSelect(optionIndex: number): void;
  onClose(): void;
}

export function QuestionSheet({
  title,
  message,
  options,
  onSelect,
  onClose,
}: QuestionSheetProps): ReactElement {
  const hasList = options.length > MAX_INLINE_OPTION_COUNT;
  const rows = options.map((option, index) => (
    <ListRow key={index} {...option} onPress={() => onSelect(index)} />
  ));
  return (
    <Sheet isOpen hasList={hasList} title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {hasList ? (
        <FlatList
          data={rows}
          ItemSeparatorComponent={Divider}
          renderItem={({item}) => item}
        />
      ) : (
        <RowGroup>{rows}</RowGroup>
      )}
    </Sheet>
  );
}
