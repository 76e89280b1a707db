import {useEntitlement} from '../../hooks/useEntitlement';
import {useSignIn} from '../../hooks/useSignIn';

interface DownloadAccess {
  status: 'locked' | 'signedOut' | 'allowed';
  /** Runs `action`, or opens the upgrade sheet or sign-in. */
  runIfAllowed(action: () => void): void;
}

export function useDownloadAccess(): DownloadAccess {
  const {isEntitled, openUpgrade} = useEntitlement('offlineMaps');
  const {isSignedIn, openSignIn} = useSignIn();
  if (!isEntitled) {
    return {status: 'locked', runIfAllowed: openUpgrade};
  }
  if (!isSignedIn) {
    return {status: 'signedOut', runIfAllowed: openSignIn};
  }
  return {status: 'allowed', runIfAllowed: action => action()};
}
