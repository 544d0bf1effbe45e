import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStore } from '@/contexts/store-context';
import { checkLocationAccess, LOCATION_OBSTACLE, type LocationObstacle } from '@/services/location';

import { useSetting } from './records';

/** Why no fix can be taken, or null. It looks again when the writer comes back from the system's settings. */
export function useLocationObstacle(): LocationObstacle | null {
  const store = useStore();
  useEffect(() => {
    // If the system cannot say, what was last seen stands.
    const look = () => void checkLocationAccess(store).catch(() => {});
    look();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => foreground.remove();
  }, [store]);
  return useSetting(LOCATION_OBSTACLE);
}
