import {showToast} from '../../components/Toast';
import {i18n} from '../../i18n/i18n';

/** Resolves to whether `mutation` succeeded, and tells the user if it did not. */
export async function awaitWrite(
  mutation: Promise<{error?: unknown}>,
): Promise<boolean> {
  const {error} = await mutation;
  if (error) {
    showToast('error', i18n.t('training:writeFailed'));
  }
  return error === undefined;
}
