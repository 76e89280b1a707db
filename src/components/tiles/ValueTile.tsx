import type {ReactElement} from 'react';
import type {Size} from '../../domain/geo/projection';
import {Figure} from '../Figure';
import {TilePanel} from './TilePanel';
import {fitFigureSize} from './fitFigureSize';

interface Props {
  size: Size;
  label: string;
  unit: string;
  text: string;
  widestText: string;
}

export function ValueTile({
  size,
  label,
  unit,
  text,
  widestText,
}: Props): ReactElement {
  return (
    <TilePanel
      size={size}
      label={label}
      detail={unit}
      spokenValue={`${text} ${unit}`}>
      {({width, height, padding}) => (
        <Figure
          text={text}
          size={fitFigureSize([widestText, text], {
            width: width - 2 * padding,
            height: height - padding / 2,
          })}
        />
      )}
    </TilePanel>
  );
}
