import {useField} from 'formik';
import mapValues from 'lodash/mapValues';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/ChipGroup';
import {QuantityField} from '../../components/form/QuantityField';
import {TextField} from '../../components/form/TextField';
import {
  GEAR_SETS,
  type GearSetName,
  WHEEL_CIRCUMFERENCES_MM,
} from '../../domain/drivetrain';
import {
  createWheelInput,
  type DrivetrainValues,
  formatTeeth,
} from './drivetrainForm';

const MAX_TEETH_TEXT_LENGTH = 70;

export function WheelField(): ReactElement {
  const {t} = useTranslation('sensors');
  return (
    <>
      <QuantityField
        name="wheel"
        label={t('drivetrain.wheel.label')}
        hint={t('drivetrain.wheel.hint')}
        input={createWheelInput()}
      />
      <PresetChips
        name="wheel"
        presets={mapValues(WHEEL_CIRCUMFERENCES_MM, String)}
      />
    </>
  );
}

export function TeethFields(): ReactElement {
  return (
    <>
      <TeethField name="chainringTeeth" />
      <TeethField name="sprocketTeeth" />
    </>
  );
}

function TeethField({name}: {name: GearSetName}): ReactElement {
  const {t} = useTranslation(['sensors', 'settings']);
  const presets: Record<string, number[]> = GEAR_SETS[name].presets;
  return (
    <>
      <TextField
        name={name}
        label={t(`drivetrain.${name}.label`)}
        placeholder={t('settings:optional')}
        keyboardType="numbers-and-punctuation"
        maxLength={MAX_TEETH_TEXT_LENGTH}
      />
      <PresetChips name={name} presets={mapValues(presets, formatTeeth)} />
    </>
  );
}

interface PresetChipsProps {
  name: keyof DrivetrainValues;
  /** The field's text, by the label of the chip that enters it. */
  presets: Record<string, string>;
}

function PresetChips({name, presets}: PresetChipsProps): ReactElement {
  const {t} = useTranslation('sensors');
  const [{value}, , {setValue}] = useField<string>(name);
  return (
    <ChipGroup
      label={t('drivetrain.presets')}
      options={Object.entries(presets).map(([presetName, text]) => ({
        value: text,
        label: presetName,
      }))}
      value={value}
      onChange={text => setValue(text)}
    />
  );
}
