import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, type RefObject, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';

interface Props {
  hasUnsavedChanges: boolean;
  /** While true, no question is asked. Unlike a prop, it applies before the next render. */
  bypassRef?: RefObject<boolean>;
}

/** Asks before a back button or gesture removes the screen that renders it. */
export function DiscardGuard({
  hasUnsavedChanges,
  bypassRef,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    bypassRef?.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
