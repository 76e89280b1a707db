import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext} from 'react';
import {selectIsSignedIn} from '../core/slices/account.slice';
import {useRuntime} from './useRuntime';
import {useAppSelector} from './useStore';

interface SignIn {
  isSignedIn: boolean;
  /** Runs `action` now or, without a session, once the user has signed in. */
  runIfSignedIn(action: () => void, onDismiss?: () => void): void;
  /** The sign-in screens return to the calling screen. */
  openSignIn(): void;
}

export function useSignIn(): SignIn {
  const {backend} = useRuntime();
  const navigation = useContext(NavigationContainerRefContext);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  if (navigation === undefined) {
    throw new Error('useSignIn must be called inside NavigationContainer');
  }

  const openSignIn = (): void => navigation.navigate('SignIn');
  return {
    isSignedIn,
    openSignIn,
    runIfSignedIn(action, onDismiss) {
      if (backend.session) {
        action();
        return;
      }
      openSignIn();
      const unsubscribe = navigation.addListener('state', ({data}) => {
        if (!data.state?.routes.some(({name}) => name === 'SignIn')) {
          unsubscribe();
          const onReturn = backend.session ? action : onDismiss;
          onReturn?.();
        }
      });
    },
  };
}
