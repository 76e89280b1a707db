import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectCurrentShare} from '../../core/selectors/liveTracking';
import {selectActiveRecording} from '../../core/slices/recording.slice';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useRuntime} from '../../hooks/useRuntime';
import {useSignIn} from '../../hooks/useSignIn';
import {useAppSelector} from '../../hooks/useStore';
import {useBacklog} from './useBacklog';
import {useFailureToast} from './useFailureToast';

interface LiveTracking {
  isOn: boolean;
  isStarting: boolean;
  statusText: string;
  /** Names what `setSharing(true)` does: it can open the upgrade sheet or sign-in first. */
  startLabel: string;
  setSharing(isOn: boolean): void;
}

export function useLiveTracking(onStarted?: () => void): LiveTracking {
  const {t} = useTranslation('liveTracking');
  const {liveTracking} = useRuntime();
  const {isEntitled, runIfEntitled} = useEntitlement('liveTracking');
  const {isSignedIn, runIfSignedIn} = useSignIn();
  const share = useAppSelector(selectCurrentShare);
  const activeRecording = useAppSelector(selectActiveRecording);
  const backlog = useBacklog();
  const showFailure = useFailureToast();
  const [isStarting, setIsStarting] = useState(false);

  function startSharing(): void {
    setIsStarting(true);
    liveTracking
      .startSharing()
      .then(onStarted, showFailure)
      .finally(() => setIsStarting(false));
  }

  function setSharing(isOn: boolean): void {
    if (!isOn) {
      liveTracking.stopSharing().catch(showFailure);
    } else if (share) {
      // Only a new link needs the tier.
      runIfSignedIn(startSharing);
    } else {
      runIfEntitled(() => runIfSignedIn(startSharing));
    }
  }

  function getStatusText(): string {
    if (!share?.isActive) {
      const isStopping = backlog.hasRevocation || backlog.hasSettings;
      const status = isStopping ? 'stopping' : 'off';
      return t(`status.${isStarting ? 'creating' : status}`);
    }
    if (!isSignedIn) {
      return t('status.signedOut');
    }
    if (!activeRecording) {
      return t('status.waiting');
    }
    if (backlog.pointCount > 0) {
      return t('status.offline');
    }
    return t(share.isHidden ? 'status.hidden' : 'status.live');
  }

  const entitledAction = isSignedIn ? 'start' : 'signIn';
  return {
    isOn: share?.isActive ?? false,
    isStarting,
    statusText: getStatusText(),
    startLabel: t(`intro.${isEntitled ? entitledAction : 'upgrade'}`),
    setSharing,
  };
}
