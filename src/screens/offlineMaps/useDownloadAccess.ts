import {useNavigation} from '@react-navigation/native';
import {selectIsSignedIn} from '../../core/slices/account.slice';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useAppSelector} from '../../hooks/useStore';

interface DownloadAccess {
  status: 'locked' | 'signedOut' | 'allowed';
  /** Runs `action`, or opens the upgrade sheet or sign-in. */
  runIfAllowed(action: () => void): void;
}

export function useDownloadAccess(): DownloadAccess {
  const navigation = useNavigation();
  const {isEntitled, openUpgrade} = useEntitlement('offlineMaps');
  const isSignedIn = useAppSelector(selectIsSignedIn);
  if (!isEntitled) {
    return {status: 'locked', runIfAllowed: openUpgrade};
  }
  if (!isSignedIn) {
    return {
      status: 'signedOut',
      runIfAllowed: () => navigation.navigate('SignIn'),
    };
  }
  return {status: 'allowed', runIfAllowed: action => action()};
}
