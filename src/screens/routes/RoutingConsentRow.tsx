import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ToggleRow} from '../../components/ToggleRow';
import {
  selectRoutingConsent,
  setRoutingConsent,
} from '../../core/slices/routes.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

export function RoutingConsentRow(): ReactElement {
  const {t} = useTranslation('routes');
  const dispatch = useAppDispatch();
  const consent = useAppSelector(selectRoutingConsent);
  return (
    <ToggleRow
      title={t('consent.setting')}
      subtitle={t('consent.settingHint')}
      isOn={consent === 'granted'}
      onChange={isOn =>
        dispatch(setRoutingConsent(isOn ? 'granted' : 'denied'))
      }
    />
  );
}
