import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CODE_LENGTH, CODE_LIFETIME_MIN} from '../../../contract/accounts';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {LabeledField} from '../../components/form/LabeledField';
import type {RootScreenProps} from '../../navigation/types';
import {SPACING} from '../../theme/sizes';
import {CodeInput} from './CodeInput';
import {ResendButton} from './ResendButton';
import {useCodeEntry} from './useCodeEntry';

const SIGN_IN_SCREEN_COUNT = 2;

export function SignInCodeScreen({
  navigation,
  route,
}: RootScreenProps<'SignInCode'>): ReactElement {
  const {email} = route.params;
  const {t} = useTranslation('account');
  const entry = useCodeEntry(email, handleSignedIn);

  function handleSignedIn(): void {
    if (navigation.isFocused()) {
      navigation.pop(SIGN_IN_SCREEN_COUNT);
    }
    showToast('success', t('signedInAs', {email}));
  }

  return (
    <Screen
      title={t('code.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('code.submit')}
          isDisabled={entry.code.length < CODE_LENGTH}
          isLoading={entry.isSubmitting}
          onPress={() => entry.enterCode(entry.code)}
        />
      }>
      <Card>
        <View>
          <Text color="textSecondary">{t('code.message')}</Text>
          <Text variant="cardTitle">{email}</Text>
        </View>
        <LabeledField
          label={t('code.label')}
          hint={t('code.hint', {minutes: CODE_LIFETIME_MIN})}
          error={entry.errorMessage}>
          <CodeInput
            label={t('code.label')}
            code={entry.code}
            hasError={entry.errorMessage !== undefined}
            onChangeText={entry.enterCode}
          />
        </LabeledField>
        <View style={styles.actions}>
          <Button
            label={t('code.paste')}
            icon="content-paste"
            size="small"
            variant="tinted"
            onPress={entry.pasteCode}
          />
          <ResendButton email={email} onResent={() => entry.enterCode('')} />
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.s,
    justifyContent: 'space-between',
  },
});
