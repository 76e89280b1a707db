import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {selectIsOnline} from '../../core/slices/deviceStatus.slice';
import {
  selectRoutingConsent,
  setRoutingConsent,
} from '../../core/slices/routes.slice';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

/** Asks only on a tap, so that no sheet opens by itself while the user is riding. */
export function DetourConsentButton(): ReactElement | null {
  const {t} = useTranslation(['guidance', 'routes']);
  const dispatch = useAppDispatch();
  const consent = useAppSelector(selectRoutingConsent);
  const isOnline = useAppSelector(selectIsOnline);
  const {openSheet, sheetProps} = useSheet();

  if (consent !== 'undecided' || !isOnline) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="directions"
        label={t('banner.byRoad')}
        variant="surface"
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('routes:consent.title')}
        message={t('routes:consent.message')}
        confirmLabel={t('routes:consent.grant')}
        variant="primary"
        onConfirm={() => dispatch(setRoutingConsent('granted'))}
      />
    </>
  );
}
