import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Button} from './Button';
import {FormSheet} from './FormSheet';
import {TextField} from './form/TextField';

interface Props {
  isOpen: boolean;
  title: string;
  initialName: string;
  maxLength: number;
  /** Called after `onClose`, with a trimmed name that is not empty. */
  onSave(name: string): void;
  onClose(): void;
}

export function NameSheet({isOpen, ...formProps}: Props): ReactElement | null {
  return isOpen ? <NameForm {...formProps} /> : null;
}

function NameForm({
  title,
  initialName,
  maxLength,
  onSave,
  onClose,
}: Omit<Props, 'isOpen'>): ReactElement {
  const {t} = useTranslation();
  const form = useFormik({
    initialValues: {name: initialName},
    validationSchema: object({
      name: string().trim().required(t('validation.required')),
    }),
    onSubmit({name}) {
      onClose();
      onSave(name.trim());
    },
  });

  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <TextField
        name="name"
        label={t('name')}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus={!form.dirty}
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('save')} onPress={form.submitForm} />
    </FormSheet>
  );
}
