import {Platform} from 'react-native';

const MODAL_DISMISSAL_MS = 300;

/**
 * iOS presents a system sheet from the topmost modal. If that modal is about to
 * close, the sheet closes in its place and the empty modal blocks every touch.
 */
export async function waitForModalDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, MODAL_DISMISSAL_MS));
  }
}
