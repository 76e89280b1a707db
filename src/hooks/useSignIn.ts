import {useNavigation} from '@react-navigation/native';
import {selectIsSignedIn} from '../core/slices/account.slice';
import {useAppSelector} from './useStore';

interface SignIn {
  isSignedIn: boolean;
  /** The sign-in screens return to the calling screen. */
  openSignIn(): void;
}

export function useSignIn(): SignIn {
  const navigation = useNavigation();
  return {
    isSignedIn: useAppSelector(selectIsSignedIn),
    openSignIn: () => navigation.navigate('SignIn'),
  };
}
