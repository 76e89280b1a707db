import {useFormik} from 'formik';
import isEqual from 'lodash/isEqual';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type AnySchema, array, object} from 'yup';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {QuantityField} from '../../components/form/QuantityField';
import {
  createQuantityInput,
  type QuantityInput,
} from '../../components/form/quantityInput';
import {selectProfile, updateProfile} from '../../core/slices/profile.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {i18n} from '../../i18n/i18n';
import {getZoneName} from '../../i18n/zoneText';
import type {SettingsScreenProps} from '../../navigation/types';
import {FormScreen} from '../shared/FormScreen';
import {ZONE_KINDS} from './zoneKinds';

function createSchema(input: QuantityInput): AnySchema {
  return object({
    bounds: array(input.requiredSchema).test((texts = [], {createError}) => {
      const bounds = texts.map(text => input.parseText(text ?? ''));
      const invalidIndex = bounds.findIndex(
        (bound, index) => bound <= bounds[index - 1],
      );
      return (
        invalidIndex === -1 ||
        createError({
          path: `bounds[${invalidIndex}]`,
          message: i18n.t('settings:zones.notAscending'),
        })
      );
    }),
  });
}

export function ZoneEditorScreen({
  navigation,
  route,
}: SettingsScreenProps<'ZoneEditor'>): ReactElement {
  const {kind} = route.params;
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);

  const {field, quantity, range, getLowerBounds} = ZONE_KINDS[kind];
  const input = createQuantityInput({quantity, range, units: profile.units});
  const derivedBounds = getLowerBounds({...profile, [field]: undefined});

  const form = useFormik({
    initialValues: {
      bounds: (getLowerBounds(profile) ?? []).map(input.formatText),
    },
    validationSchema: createSchema(input),
    onSubmit(values) {
      const bounds = values.bounds.map(input.parseText);
      // Bounds that equal the derived ones keep following the threshold.
      dispatch(
        updateProfile({
          [field]: isEqual(bounds, derivedBounds) ? undefined : bounds,
        }),
      );
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(`zones.${kind}.title`)}
      form={form}
      actions={
        derivedBounds && (
          <IconButton
            icon="restore"
            label={t('zones.reset')}
            variant="header"
            onPress={() =>
              form.setFieldValue('bounds', derivedBounds.map(input.formatText))
            }
          />
        )
      }>
      <Card>
        <Text color="textSecondary">{t('zones.editorHint')}</Text>
        {form.values.bounds.map((_text, index) => (
          <QuantityField
            key={index}
            name={`bounds[${index}]`}
            label={t('zones.zoneLabel', {
              zoneNumber: index + 1,
              name: getZoneName(kind, index),
            })}
            input={input}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
