import {useNavigation} from '@react-navigation/native';

/** Returns a function that opens the form for FTP, maximum heart rate and threshold pace. */
export function useOpenThresholds(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      {screen: 'SettingsTab', params: {screen: 'Thresholds', initial: false}},
      {pop: true},
    );
}
