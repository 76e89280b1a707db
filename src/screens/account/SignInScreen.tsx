import {FormikProvider, useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {emailSchema} from '../../../contract/accounts';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/form/TextField';
import {selectAccount} from '../../core/slices/account.slice';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useAppSelector} from '../../hooks/useStore';
import type {RootScreenProps} from '../../navigation/types';
import {useRequestCodeMutation} from '../../services/accounts.api';
import {SessionExpiredBanner} from './SessionExpiredBanner';

export function SignInScreen({
  navigation,
}: RootScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation('account');
  const account = useAppSelector(selectAccount);
  const [requestCode] = useRequestCodeMutation();
  const getErrorMessage = useErrorMessage();

  const form = useFormik({
    initialValues: {email: account?.email ?? ''},
    // Validating on blur would erase the server's error.
    validateOnBlur: false,
    validate: ({email}) =>
      emailSchema.isValidSync(email) ? {} : {email: t('signIn.invalidEmail')},
    async onSubmit({email}, {setFieldError}) {
      const {error} = await requestCode({email});
      if (error) {
        setFieldError('email', getErrorMessage(error));
      } else if (navigation.isFocused()) {
        openCodeScreen(email);
      }
    },
  });

  function openCodeScreen(email: string): void {
    navigation.navigate('SignInCode', {email: emailSchema.cast(email)});
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('signIn.title')}
        onBack={navigation.goBack}
        footer={
          <Button
            label={t('signIn.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        }>
        <SessionExpiredBanner />
        <Card title={t('signIn.heading')}>
          <Text color="textSecondary">{t('signIn.message')}</Text>
          <TextField
            name="email"
            label={t('signIn.email')}
            icon="email-outline"
            placeholder={t('signIn.emailPlaceholder')}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            autoFocus={account === undefined}
            keyboardType="email-address"
            returnKeyType="send"
            onSubmitEditing={form.submitForm}
          />
          <Button
            label={t('signIn.hasCode')}
            size="small"
            variant="link"
            isDisabled={!emailSchema.isValidSync(form.values.email)}
            onPress={() => openCodeScreen(form.values.email)}
          />
        </Card>
        <Card>
          <RowGroup>
            <ListRow
              title={t('signIn.privacyTitle')}
              subtitle={t('signIn.privacyMessage')}
              leading={
                <IconBadge icon="shield-check-outline" color="success" />
              }
            />
          </RowGroup>
        </Card>
      </Screen>
    </FormikProvider>
  );
}
