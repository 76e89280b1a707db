import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DoubleTapBlockerHost} from './components/DoubleTapBlocker';
import {showToast, ToastHost} from './components/Toast';
import type {Runtime} from './controllers/createRuntime';
import type {RuntimeLoader} from './controllers/createRuntimeLoader';
import {
  selectIsStateLost,
  updateDeviceStatus,
} from './core/slices/deviceStatus.slice';
import {selectUnits} from './core/slices/profile.slice';
import {RuntimeContext} from './hooks/useRuntime';
import {useSettings} from './hooks/useSettings';
import {useAppDispatch, useAppSelector} from './hooks/useStore';
import {i18n} from './i18n/i18n';
import {UnitsContext} from './i18n/unitsContext';
import {RootNavigator} from './navigation/RootNavigator';
import {LaunchScreen} from './screens/launch/LaunchScreen';
import {StartupErrorScreen} from './screens/launch/StartupErrorScreen';
import {DARK_THEME, LIGHT_THEME, ThemeContext, useTheme} from './theme/theme';

type Startup =
  {status: 'loading' | 'failed'} | {status: 'ready'; runtime: Runtime};

interface Props {
  loadRuntime: RuntimeLoader;
}

export function App({loadRuntime}: Props): ReactElement {
  const systemTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [startup, setStartup] = useState<Startup>({status: 'loading'});

  const startRuntime = useCallback(() => {
    setStartup({status: 'loading'});
    loadRuntime().then(
      runtime => setStartup({status: 'ready', runtime}),
      () => setStartup({status: 'failed'}),
    );
  }, [loadRuntime]);
  useEffect(startRuntime, [startRuntime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={systemTheme}>
            <StatusBar barStyle="light-content" />
            {startup.status === 'loading' && <LaunchScreen />}
            {startup.status === 'failed' && (
              <StartupErrorScreen onRetry={startRuntime} />
            )}
            {startup.status === 'ready' && (
              <RuntimeContext value={startup.runtime}>
                <Provider store={startup.runtime.store}>
                  <RunningApp />
                </Provider>
              </RuntimeContext>
            )}
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Tells the user once that damaged settings were replaced by the defaults. */
function useStateLossNotice(): void {
  const dispatch = useAppDispatch();
  const isStateLost = useAppSelector(selectIsStateLost);
  useEffect(() => {
    if (isStateLost) {
      showToast('error', i18n.t('warnings:stateLost'));
      dispatch(updateDeviceStatus({isStateLost: false}));
    }
  }, [dispatch, isStateLost]);
}

function RunningApp(): ReactElement {
  useStateLossNotice();
  const systemTheme = useTheme();
  const units = useAppSelector(selectUnits);
  const [{appearance}] = useSettings();
  const themes = {automatic: systemTheme, light: LIGHT_THEME, dark: DARK_THEME};
  return (
    <ThemeContext value={themes[appearance]}>
      <UnitsContext value={units}>
        <RootNavigator />
        <DoubleTapBlockerHost />
        <ToastHost />
      </UnitsContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
