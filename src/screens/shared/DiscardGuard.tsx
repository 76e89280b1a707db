import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {type ReactElement, type RefObject, useState} from 'react';
import {DiscardSheet} from '../../components/DiscardSheet';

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
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (bypassRef?.current) {
      navigation.dispatch(data.action);
      return;
    }
    // A screen above this one can close both, and the question needs its form in view.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
    setBlockedAction(data.action);
  });

  return (
    <DiscardSheet
      isOpen={blockedAction !== undefined}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
