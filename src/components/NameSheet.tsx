import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Button} from './Button';
import {Sheet} from './Sheet';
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

export function NameSheet({
  initialName,
  maxLength,
  onSave,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation();

  function handleSubmit({name}: {name: string}): void {
    sheetProps.onClose();
    onSave(name.trim());
  }

  return (
    <Sheet {...sheetProps}>
      <Formik
        initialValues={{name: initialName}}
        validationSchema={object({
          name: string().trim().required(t('validation.required')),
        })}
        onSubmit={handleSubmit}>
        {({submitForm}) => (
          <>
            <TextField
              name="name"
              label={t('name')}
              maxLength={maxLength}
              autoFocus
              selectTextOnFocus
              onSubmitEditing={submitForm}
            />
            <Button label={t('save')} onPress={submitForm} />
          </>
        )}
      </Formik>
    </Sheet>
  );
}
