import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {QuantityField} from '../../components/form/QuantityField';
import {SegmentedField} from '../../components/form/SegmentedField';
import {TextField} from '../../components/form/TextField';
import {deleteBike, saveBike, selectBikes} from '../../core/slices/bikes.slice';
import {
  DEFAULT_BIKE_SETUP,
  MAX_BIKE_NAME_LENGTH,
  RIDING_POSITIONS,
  SURFACES,
} from '../../domain/bike';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {SettingsScreenProps} from '../../navigation/types';
import {FormScreen} from '../shared/FormScreen';
import {TeethFields, WheelField} from './DrivetrainFields';
import {useBikeForm} from './useBikeForm';

export function BikeEditorScreen({
  navigation,
  route,
}: SettingsScreenProps<'BikeEditor'>): ReactElement {
  const {bikeId} = route.params;
  const {t} = useTranslation(['settings', 'units', 'sensors']);
  const dispatch = useAppDispatch();
  const bikes = useAppSelector(selectBikes);
  const storedBike = bikes.find(({id}) => id === bikeId);
  const [bike] = useState(
    () => storedBike ?? {...DEFAULT_BIKE_SETUP, id: createUuid(), name: ''},
  );
  const {form, inputs, setPosition, setSurface} = useBikeForm(
    bike,
    editedBike => {
      dispatch(saveBike(editedBike));
      navigation.goBack();
    },
  );

  const deletion = {
    label: t('bikes.delete'),
    title: t('bikes.deleteTitle', {name: bike.name}),
    message: t('bikes.deleteMessage'),
    onConfirm: () => dispatch(deleteBike(bike.id)),
  };
  return (
    <FormScreen
      title={bikeId ? t('bikes.edit') : t('bikes.new')}
      form={form}
      deletion={storedBike && bikes.length > 1 ? deletion : undefined}>
      <Card>
        <TextField
          name="name"
          label={t('bikes.name')}
          maxLength={MAX_BIKE_NAME_LENGTH}
        />
        <QuantityField
          name="mass"
          label={t('bikes.mass')}
          hint={t('bikes.massHint')}
          input={inputs.mass}
        />
        <SegmentedField
          label={t('bikes.position')}
          options={RIDING_POSITIONS.map(value => ({
            value,
            label: t(`bikes.positions.${value}`),
          }))}
          value={form.values.position}
          onChange={setPosition}
        />
        <SegmentedField
          label={t('bikes.surface')}
          options={SURFACES.map(value => ({
            value,
            label: t(`bikes.surfaces.${value}`),
          }))}
          value={form.values.surface}
          onChange={setSurface}
        />
      </Card>
      <Card title={t('sensors:drivetrain.title')}>
        <Text color="textSecondary">{t('sensors:drivetrain.message')}</Text>
        <WheelField />
        <TeethFields />
      </Card>
      <Card title={t('bikes.advanced')}>
        <Text color="textSecondary">{t('bikes.advancedHint')}</Text>
        <QuantityField
          name="cda"
          label={t('bikes.cda')}
          input={inputs.cda}
          unit={t('units:squareMeter')}
        />
        <QuantityField name="crr" label={t('bikes.crr')} input={inputs.crr} />
      </Card>
    </FormScreen>
  );
}
