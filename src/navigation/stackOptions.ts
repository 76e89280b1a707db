import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

/** Screens draw their own headers. Only Recording rotates. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait',
};
