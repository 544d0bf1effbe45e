import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSetting } from '@/hooks/records';
import { TIMER } from '@/services/timer';

const TAG = 'timer';

// A browser or a battery saver may refuse, and the timer is right either way.
const ignore = () => {};

export function KeepAwakeWhileTiming() {
  const running = useSetting(TIMER).status === 'running';
  useEffect(() => {
    if (!running) return;
    const hold = () => void activateKeepAwakeAsync(TAG).catch(ignore);
    hold();
    // A browser lets go of the lock whenever its tab is hidden.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      foreground.remove();
      deactivateKeepAwake(TAG).catch(ignore);
    };
  }, [running]);
  return null;
}
