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
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {DiscardGuard} from './DiscardGuard';

interface Props<Values> {
  title: string;
  form: FormikContextType<Values>;
  actions?: ReactNode;
  children: ComponentProps<typeof Screen>['children'];
}

/** A screen with a Save button that asks before it discards edits. `onSubmit` navigates away. */
export function FormScreen<Values>({
  title,
  form,
  actions,
  children,
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSavingRef = useRef(false);

  async function handleSave(): Promise<void> {
    isSavingRef.current = true;
    await form.submitForm();
    isSavingRef.current = false;
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        actions={actions}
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
      <DiscardGuard hasUnsavedChanges={form.dirty} bypassRef={isSavingRef} />
    </FormikProvider>
  );
}
