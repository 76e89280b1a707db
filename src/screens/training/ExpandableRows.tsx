import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/RowGroup';

const PAGE_SIZE = 50;

interface Props {
  initialCount: number;
  children: ReactElement[];
}

/** Mounts rows a page at a time, because a workout can have hundreds of steps. */
export function ExpandableRows({initialCount, children}: Props): ReactElement {
  const {t} = useTranslation('training');
  const [rowCount, setRowCount] = useState(initialCount);
  return (
    <>
      <RowGroup>{children.slice(0, rowCount)}</RowGroup>
      {children.length > rowCount && (
        <Button
          label={t('step.showMore')}
          variant="tinted"
          size="small"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
