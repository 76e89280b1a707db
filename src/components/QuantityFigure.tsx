import type {ReactElement} from 'react';
import type {Quantity} from '../domain/units';
import {formatValue, getUnitLabel} from '../i18n/formatQuantity';
import {useUnits} from '../i18n/unitsContext';
import {Figure, type FigureProps} from './Figure';

interface Props extends Pick<FigureProps, 'size' | 'color'> {
  quantity: Quantity;
  value: number | undefined;
}

/** Shows a stored value in the user's units. */
export function QuantityFigure({
  quantity,
  value,
  ...figureProps
}: Props): ReactElement {
  const units = useUnits();
  return (
    <Figure
      text={formatValue(quantity, value, units)}
      unit={getUnitLabel(quantity, units)}
      {...figureProps}
    />
  );
}
