import unionBy from 'lodash/unionBy';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {DropdownRow} from '../../../components/DropdownRow';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {SegmentedField} from '../../../components/form/SegmentedField';
import {
  selectActiveBike,
  selectBike,
  selectBikes,
} from '../../../core/slices/bikes.slice';
import type {Activity} from '../../../domain/activity/activity';
import {
  type Bike,
  CDA_BY_POSITION,
  CRR_BY_SURFACE,
  RIDING_POSITIONS,
  SURFACES,
} from '../../../domain/bike';
import {useAppSelector} from '../../../hooks/useStore';
import {formatQuantity} from '../../../i18n/formatQuantity';
import {useUnits} from '../../../i18n/unitsContext';

interface Props {
  activity: Activity;
  windNote: string;
  isOpen: boolean;
  /** Called after `onClose`. */
  onSubmit(setup: Bike): void;
  onClose(): void;
}

export function EstimateSheet({
  activity,
  windNote,
  onSubmit,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation(['history', 'settings']);
  const units = useUnits();
  const currentBikes = useAppSelector(selectBikes);
  const initialSetup = useAppSelector(
    state =>
      activity.estimateSetup ??
      selectBike(state, activity.bikeId) ??
      selectActiveBike(state),
  );
  const [editedSetup, setEditedSetup] = useState<Bike>();

  const setup = editedSetup ?? initialSetup;
  // The bike of an earlier estimate may have been deleted since.
  const bikes = unionBy(currentBikes, [initialSetup], 'id');

  function handleSubmit(): void {
    sheetProps.onClose();
    onSubmit(setup);
  }

  return (
    <Sheet {...sheetProps} title={t('estimate.sheetTitle')}>
      <DropdownRow
        label={t('estimate.bike')}
        options={bikes.map(({id, name}) => ({value: id, label: name}))}
        value={setup.id}
        width={190}
        onChange={bikeId => setEditedSetup(bikes.find(({id}) => id === bikeId))}
      />
      <SegmentedField
        label={t('settings:bikes.position')}
        options={RIDING_POSITIONS.map(value => ({
          value,
          label: t(`settings:bikes.positions.${value}`),
        }))}
        value={setup.position}
        onChange={position =>
          setEditedSetup({...setup, position, cda: CDA_BY_POSITION[position]})
        }
      />
      <SegmentedField
        label={t('estimate.surface')}
        options={SURFACES.map(value => ({
          value,
          label: t(`settings:bikes.surfaces.${value}`),
        }))}
        value={setup.surface}
        onChange={surface =>
          setEditedSetup({...setup, surface, crr: CRR_BY_SURFACE[surface]})
        }
      />
      <Text variant="caption" color="textSecondary">
        {t('estimate.weights', {
          rider: formatQuantity('mass', activity.athlete.weightKg, units),
          bike: formatQuantity('mass', setup.massKg, units),
        })}{' '}
        {windNote}
      </Text>
      <Button label={t('estimate.submit')} onPress={handleSubmit} />
    </Sheet>
  );
}
