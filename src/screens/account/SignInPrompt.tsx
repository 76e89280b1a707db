import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {
  acknowledgeSignInPrompt,
  selectIsSignInPromptDue,
} from '../../core/slices/account.slice';
import {selectActiveRecording} from '../../core/slices/recording.slice';
import {closeUpgradeSheet} from '../../core/slices/upgrade.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

/** Lets the navigation that ends a recording finish first. */
const PROMPT_DELAY_MS = 400;

/** Opens sign-in once after a 401, but never during a recording. */
export function SignInPrompt(): null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isDue = useAppSelector(
    state => selectIsSignInPromptDue(state) && !selectActiveRecording(state),
  );

  useEffect(() => {
    if (!isDue) {
      return undefined;
    }
    const timerId = setTimeout(() => {
      dispatch(acknowledgeSignInPrompt());
      dispatch(closeUpgradeSheet());
      navigation.navigate('SignIn');
    }, PROMPT_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [dispatch, isDue, navigation]);

  return null;
}
