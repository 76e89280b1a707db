import type {ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';
import {ListSheet} from '../../components/ListSheet';
import type {ImportQuestion} from './fileImporter';

const MAX_FITTED_OPTION_COUNT = 6;

export interface QuestionSheetProps extends ImportQuestion {
  onSelect(optionIndex: number): void;
  onClose(): void;
}

export function QuestionSheet({
  options,
  onSelect,
  ...sheetProps
}: QuestionSheetProps): ReactElement {
  return (
    <ListSheet
      {...sheetProps}
      isOpen
      items={options}
      maxFittedCount={MAX_FITTED_OPTION_COUNT}
      renderItem={(option, index) => (
        <ListRow {...option} onPress={() => onSelect(index)} />
      )}
    />
  );
}
