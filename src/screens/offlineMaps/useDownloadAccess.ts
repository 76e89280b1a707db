import {useEntitlement} from '../../hooks/useEntitlement';
import {useSignIn} from '../../hooks/useSignIn';

interface DownloadAccess {
  status: 'locked' | 'signedOut' | 'allowed';
  /** Runs `action`, after the upgrade sheet or sign-in if it needs them. */
  runIfAllowed(action: () => void): void;
}

export function useDownloadAccess(): DownloadAccess {
  const {isEntitled, runIfEntitled} = useEntitlement('offlineMaps');
  const {isSignedIn, runIfSignedIn} = useSignIn();
  const entitledStatus = isSignedIn ? 'allowed' : 'signedOut';
  return {
    status: isEntitled ? entitledStatus : 'locked',
    runIfAllowed: action => runIfEntitled(() => runIfSignedIn(action)),
  };
}
