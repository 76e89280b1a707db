import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DropdownRow} from '../../components/DropdownRow';
import {RowGroup} from '../../components/RowGroup';
import {TextField} from '../../components/form/TextField';
import {selectBikes} from '../../core/slices/bikes.slice';
import {
  type ActivityDetails,
  MAX_ACTIVITY_NAME_LENGTH,
  MAX_ACTIVITY_NOTES_LENGTH,
} from '../../domain/activity/activity';
import {isCyclingSport, type Sport} from '../../domain/sport';
import {useAppSelector} from '../../hooks/useStore';

const NO_BIKE = '';

interface Props {
  sport: Sport;
}

/** The fields of a Formik form whose values are `ActivityDetails`. */
export function ActivityFields({sport}: Props): ReactElement {
  const {t} = useTranslation('save');
  const bikes = useAppSelector(selectBikes);
  const {values, setFieldValue} = useFormikContext<ActivityDetails>();
  return (
    <>
      <TextField
        name="name"
        label={t('fields.name')}
        maxLength={MAX_ACTIVITY_NAME_LENGTH}
        selectTextOnFocus
      />
      <TextField
        name="notes"
        label={t('fields.notes')}
        placeholder={t('fields.notesPlaceholder')}
        maxLength={MAX_ACTIVITY_NOTES_LENGTH}
        multiline
      />
      {isCyclingSport(sport) && (
        <RowGroup>
          <DropdownRow
            label={t('fields.bike')}
            options={[
              ...bikes.map(bike => ({value: bike.id, label: bike.name})),
              {value: NO_BIKE, label: t('fields.noBike')},
            ]}
            value={bikes.find(bike => bike.id === values.bikeId)?.id ?? NO_BIKE}
            width={190}
            onChange={bikeId =>
              setFieldValue('bikeId', bikeId === NO_BIKE ? undefined : bikeId)
            }
          />
        </RowGroup>
      )}
    </>
  );
}
