import {selectIsSignedIn} from '../core/slices/account.slice';
import {selectIsOnline} from '../core/slices/deviceStatus.slice';
import {selectActiveRecording} from '../core/slices/recording.slice';
import {useAppSelector} from './useStore';

type UploadState = 'signedOut' | 'recording' | 'offline' | 'sending';

/** Says whether queued uploads are being sent, or why they wait. */
export function useUploadState(): UploadState {
  return useAppSelector(state => {
    if (!selectIsSignedIn(state)) {
      return 'signedOut';
    }
    if (selectActiveRecording(state)) {
      return 'recording';
    }
    return selectIsOnline(state) ? 'sending' : 'offline';
  });
}
