import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {SERVICE_CALLBACK_URL} from '../../../contract/services';
import {showToast} from '../../components/Toast';
import {selectIsAuthorizationPending} from '../../core/slices/services.slice';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {useCompleteConnectionMutation} from '../../services/services.api';

/** Completes a connection when the browser returns to the app through the deep link. */
export function ServiceCallbackHandler(): null {
  const {t} = useTranslation('sharing');
  const {linking} = useRuntime().device;
  const isAuthorizationPending = useAppSelector(selectIsAuthorizationPending);
  const [completeConnection] = useCompleteConnectionMutation();

  const handleUrl = useEffectEvent(async (url = '') => {
    const [baseUrl, callbackQuery] = url.split(/[?#]/);
    if (baseUrl !== SERVICE_CALLBACK_URL || !isAuthorizationPending) {
      return;
    }
    const {data, error} = await completeConnection({callbackQuery});
    if (data) {
      showToast('success', t('services.connectSucceeded', {name: data.name}));
    } else if (error.code === 'accessDenied') {
      showToast('info', t('services.connectDenied'));
    } else {
      showToast('error', t('services.connectFailed'));
    }
  });

  useEffect(() => {
    linking.getInitialUrl().then(url => handleUrl(url));
    return linking.subscribe(url => handleUrl(url));
  }, [linking]);

  return null;
}
