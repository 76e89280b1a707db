import {useNavigation} from '@react-navigation/native';
import {type FormikContextType, FormikProvider} from 'formik';
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useRef,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useSheet} from '../../hooks/useSheet';
import {DiscardGuard} from './DiscardGuard';

interface Deletion {
  /** Names the button. */
  label: string;
  title: string;
  message: string;
  onConfirm(): void;
}

interface Props<Values> {
  title: string;
  form: FormikContextType<Values>;
  actions?: ReactNode;
  /** Adds a delete button to the header. The screen closes after `onConfirm`. */
  deletion?: Deletion;
  children: ComponentProps<typeof Screen>['children'];
}

/** A screen with a Save button that asks before it discards edits. `onSubmit` navigates away. */
export function FormScreen<Values>({
  title,
  form,
  actions,
  deletion,
  children,
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deleteSheet = useSheet();
  const isLeavingRef = useRef(false);

  async function handleSave(): Promise<void> {
    isLeavingRef.current = true;
    await form.submitForm();
    isLeavingRef.current = false;
  }

  function handleDelete(): void {
    deletion?.onConfirm();
    isLeavingRef.current = true;
    navigation.goBack();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        actions={
          <>
            {actions}
            {deletion && (
              <IconButton
                icon="trash-can-outline"
                label={deletion.label}
                variant="header"
                onPress={deleteSheet.openSheet}
              />
            )}
          </>
        }
        onBack={navigation.goBack}
        footer={
          <>
            {form.submitCount > 0 && !form.isValid && (
              <Text variant="caption" color="danger" align="center">
                {t('validation.form')}
              </Text>
            )}
            <Button
              label={t('save')}
              isLoading={form.isSubmitting}
              onPress={handleSave}
            />
          </>
        }>
        {children}
      </Screen>
      {deletion && (
        <ConfirmSheet
          {...deleteSheet.sheetProps}
          title={deletion.title}
          message={deletion.message}
          confirmLabel={t('delete')}
          onConfirm={handleDelete}
        />
      )}
      <DiscardGuard hasUnsavedChanges={form.dirty} bypassRef={isLeavingRef} />
    </FormikProvider>
  );
}
