import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ErrorState} from '../../components/ErrorState';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {useTheme} from '../../theme/theme';

/** Shown while the stored data loads. */
export function LaunchScreen(): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.screen, {backgroundColor: colors.brand}]}>
      <Logo size={96} />
    </View>
  );
}

export function StartupErrorScreen({onRetry}: {onRetry(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('appName')}>
      <ErrorState
        title={t('startupFailed.title')}
        message={t('startupFailed.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: {alignItems: 'center', flex: 1, justifyContent: 'center'},
});
