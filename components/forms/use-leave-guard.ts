import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirm } from '@/components/common/confirm';
import { goBack } from '@/hooks/navigation';

/** Asks before unsaved typing is dropped by a close, a swipe or a back button. Gives a way to leave unasked. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'What you typed here is not saved.',
      accept: 'Discard',
      decline: 'Keep editing',
    };
    if (!leaving.current) {
      if (!(await confirm(question))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return (navigate = goBack) => {
    leaving.current = true;
    navigate();
  };
}
